import Svg, { Path } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M10 60V26a22 22 0 0 1 44 0v34z" fill="#FFC21A" />
      <Path d="M29 20h6l11 40H18z" fill="#0A0C0F" />
      <Path
        d="M31.5 24h1l.2 5h-1.4zM31.1 34h1.8l.3 8h-2.4zM30.6 48h2.8l.5 12h-3.8z"
        fill="#FFC21A"
      />
    </Svg>
  );
}
