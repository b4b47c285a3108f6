export default function PageText() {
  return null;
}
