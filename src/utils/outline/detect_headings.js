export function detectHeadings() {
  return [];
}
