import { Circle, Ellipse, G, Path } from 'react-native-svg';

/** Metres, including the antlers. */
export const ELK_SIZE = { width: 3.2, height: 2.8 };

/** An elk that walks towards the left, for a `Billboard` of `ELK_SIZE`. */
export function Elk() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={78} cy={108} rx={46} ry={4} fill="#000000" opacity={0.3} />
      <Path d="M60 66l5 21 2 20M104 64l-3 22-6 21" stroke="#A8957C" strokeWidth={5} fill="none" />
      <Path d="M52 66l-7 20-1 21M112 62l7 22-1 23" stroke="#D6C7AE" strokeWidth={5.5} fill="none" />
      <Path
        d="M4 46q2-9 12-13l12-7 3-9 5 10 10 1q10-9 22-3 14 6 34 5 17 1 18 17l-3 25h-8l-5-8q-20 8-44 5l-7 9-8-2 1-12q-8-6-12-15l-4 2-2 12-5-12-11 3q-9 0-8-8z"
        fill="#5A3A22"
        stroke="#2E1C0F"
        strokeWidth={1.5}
      />
      <Path d="M48 31q9-7 19-2 15 6 35 5" stroke="#80593A" strokeWidth={4} fill="none" />
      <Path
        d="M27 26q-13-1-18-13l5 2-1-9 5 6 2-9 3 10 4-5zM32 25q14 1 21-11l-6 2 2-10-6 7-1-10-4 10-4-5z"
        fill="#EBDDBF"
        stroke="#80593A"
      />
      <Circle cx={22} cy={35} r={1.7} fill="#FFFFFF" />
    </G>
  );
}
