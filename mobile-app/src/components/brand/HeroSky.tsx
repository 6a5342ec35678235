import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const SKY = { x: -400, y: -300, width: 1190, height: 472 };

const STARS = Array.from({ length: 70 }, (_, index) => ({
  cx: index * 11 - 190,
  cy: ((index * index * 31) % 251) - 115,
  r: 0.5 + (index % 3) * 0.25,
  opacity: 0.3 + (index % 4) * 0.15,
}));

function SkyGradient({ colors }: { colors: [top: string, middle: string, horizon: string] }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={172}
        >
          <Stop offset={0} stopColor={colors[0]} />
          <Stop offset={0.6} stopColor={colors[1]} />
          <Stop offset={1} stopColor={colors[2]} />
        </LinearGradient>
      </Defs>
      <Rect {...SKY} fill={`url(#${gradientId})`} />
    </>
  );
}

export function NightSky() {
  const gradientId = useId();
  return (
    <>
      <SkyGradient colors={['#070B16', '#10263A', '#2C5560']} />
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.3} stopColor="#2DD4BF" stopOpacity={0} />
          <Stop offset={1} stopColor="#3DD68C" stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      {STARS.map((star, index) => (
        <Circle key={index} {...star} fill="#FFFFFF" />
      ))}
      <Path
        d="M-400 70C-250 20-120 170-10 112S120 128 200 84S330 40 400 72S620 150 790 80V10H-400z"
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

export function DaySky() {
  return (
    <>
      <SkyGradient colors={['#8CC6EE', '#C4E3F6', '#FFF3CC']} />
      <Circle cx={286} cy={128} r={34} fill="#FFE08A" opacity={0.5} />
      <Circle cx={286} cy={128} r={21} fill="#FFC21A" />
      <G fill="#FFFFFF">
        <Rect x={62} y={98} width={70} height={12} rx={6} />
        <Rect x={80} y={89} width={36} height={14} rx={7} />
        <Rect x={232} y={44} width={84} height={14} rx={7} />
        <Rect x={250} y={33} width={42} height={18} rx={9} />
      </G>
    </>
  );
}
