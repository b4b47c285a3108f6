import Svg, {Path, Rect} from 'react-native-svg';

/** The app icon. Its colours are the brand's and do not follow the theme. */
export default function AppIcon({size}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 450 450">
      <Rect width="450" height="450" rx="100" fill="#E6630F" />
      <Rect
        x="102"
        y="106"
        width="190"
        height="264"
        rx="22"
        fill="#FFC9A0"
        transform="rotate(-8 197 238)"
      />
      <Rect x="131" y="86" width="210" height="277" rx="22" fill="#FFFFFF" />
      <Path d="M255 86h52v112l-26-22-26 22z" fill="#B94606" />
      <Path
        d="M168 291c20-42 36-42 46-8s24 16 36-4 30-14 50 5"
        fill="none"
        stroke="#16191F"
        strokeWidth="15"
        strokeLinecap="round"
      />
    </Svg>
  );
}
