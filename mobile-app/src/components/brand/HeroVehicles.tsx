import type { ComponentType } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Category } from '../../services/api/generated';

// Rear views. The origin is the point on the road below the vehicle's centre.

const PAINT = '#FFC21A';
const SHADED_PAINT = '#E6A800';
const TYRE = '#0A0C0F';
const TRIM = '#23282F';
const METAL = '#9BA3AF';
const TAIL_LIGHT = '#FF3B30';
const INDICATOR = '#FF8A3D';
const JACKET = '#4F86C6';
const TROUSERS = '#7C8594';

function Shadow({ radius }: { radius: number }) {
  return <Ellipse rx={radius} ry={radius / 9} fill="#000000" opacity={0.4} />;
}

function LearnerPlate({ y, width }: { y: number; width: number }) {
  return (
    <>
      <Rect x={-width / 2} y={y} width={width} height={8} rx={1.5} fill="#15803D" />
      <Rect x={4 - width / 2} y={y + 3} width={width - 8} height={2} fill="#FFFFFF" />
    </>
  );
}

function NumberPlate({ y, width }: { y: number; width: number }) {
  return (
    <>
      <Rect x={-width / 2} y={y} width={width} height={6.5} rx={1} fill="#FFFFFF" />
      <Rect x={-width / 2} y={y} width={3} height={6.5} fill="#1558A8" />
    </>
  );
}

function Indicators({ offsetX, y }: { offsetX: number; y: number }) {
  return (
    <>
      <Circle cx={-offsetX} cy={y} r={2.4} fill={INDICATOR} />
      <Circle cx={offsetX} cy={y} r={2.4} fill={INDICATOR} />
    </>
  );
}

function Car() {
  return (
    <>
      <Shadow radius={52} />
      <Path d="M-34.5-8v3M34.5-8v3" stroke={TYRE} strokeWidth={15} strokeLinecap="round" />
      <Path d="M-46-45h92" stroke={SHADED_PAINT} strokeWidth={6} strokeLinecap="round" />
      <Path
        d="M-45-13v-20q0-7 6-11l8-19q2-5 8-5h46q6 0 8 5l8 19q6 4 6 11v20q0 5-5 5h-80q-5 0-5-5z"
        fill={PAINT}
      />
      <Path d="M-32-45l6-15q1-3 5-3h42q4 0 5 3l6 15z" fill="#14202B" />
      <Path d="M-8-63h12l-12 18h-12z" fill="#FFFFFF" opacity={0.08} />
      <Path d="M-45-18h90v5q0 5-5 5h-80q-5 0-5-5z" fill={TRIM} />
      <Path
        d="M-38.5-33.5h12M26.5-33.5h12"
        stroke={TAIL_LIGHT}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <LearnerPlate y={-39} width={30} />
      <NumberPlate y={-27} width={26} />
    </>
  );
}

function Truck() {
  return (
    <G transform="translate(-4 2)">
      <Shadow radius={54} />
      <Path
        d="M-36-20v17M-25-20v17M25-20v17M36-20v17"
        stroke={TYRE}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path d="M-48-72h96" stroke={METAL} strokeWidth={1.5} />
      <Path d="M-48-77v10M48-77v10" stroke={METAL} strokeWidth={4} strokeLinecap="round" />
      <Rect x={-43} y={-116} width={86} height={91} rx={4} fill={SHADED_PAINT} />
      <Path d="M-39-109h38v80h-38zM1-109h38v80H1z" fill={PAINT} />
      <Path d="M-39-90h38v9h-38zM1-90h38v9H1z" fill="#FFFFFF" opacity={0.85} />
      <Path
        d="M-8-107v52M8-107v52M-8-62h-8M8-62h8M-42-101h7M-42-68h7M35-101h7M35-68h7"
        stroke={TRIM}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path d="M-38-112.5h5M33-112.5h5" stroke={TAIL_LIGHT} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M-36-52h7v4l-7 6zM-36-37l7-6v5l-7 6zM36-52h-7v4l7 6zM36-37l-7-6v5l7 6z"
        fill={TAIL_LIGHT}
      />
      <Rect x={-43} y={-26} width={86} height={12} rx={2} fill={TYRE} />
      <Path d="M-31-20h8M23-20h8" stroke={TAIL_LIGHT} strokeWidth={5.5} strokeLinecap="round" />
      <Indicators offsetX={38} y={-20} />
      <Path d="M-38-10h76" stroke={METAL} strokeWidth={3} strokeLinecap="round" />
      <LearnerPlate y={-46} width={34} />
      <NumberPlate y={-23} width={26} />
    </G>
  );
}

/** Each limb is drawn for the right side and mirrored for the left. */
function Rider() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none">
      {[1, -1].map((direction) => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          <Path d="M25-65l4-15" stroke={METAL} strokeWidth={1.5} />
          <Ellipse cx={31} cy={-82} rx={5} ry={3.2} fill="#C4E3F6" stroke={METAL} />
          <Path d="M0-62h29" stroke={METAL} strokeWidth={3} />
          <Path d="M8-51l12 7-1 18" stroke={TROUSERS} strokeWidth={10} />
          <Path d="M19-24v4h3" stroke="#5A3A22" strokeWidth={8} />
          <Path d="M13-79l10 9 1 6" stroke={JACKET} strokeWidth={8.5} />
        </G>
      ))}
      <Path d="M-8-52h16" stroke={TROUSERS} strokeWidth={12} />
      <Path d="M-13-56l-2-23q0-6 7-7h16q7 1 7 7l-2 23q-13 4-26 0z" fill={PAINT} />
      <Path d="M-13.4-62h26.8" stroke="#FFFFFF" strokeWidth={3} strokeLinecap="butt" />
      <LearnerPlate y={-77} width={21} />
      <Path d="M-5-86h10" stroke={JACKET} strokeWidth={4} />
      <Path d="M-9-89a11.5 11.5 0 1 1 18 0q-9 4-18 0z" fill="#F3F4F6" />
      <Path d="M0-107.5v20.5" stroke="#2DD4BF" strokeWidth={4} strokeLinecap="butt" />
    </G>
  );
}

function Motorcycle() {
  return (
    <>
      <Shadow radius={32} />
      <Rider />
      <Rect x={-14} y={-38} width={28} height={20} rx={5} fill="#3A4250" />
      <Rect x={-8} y={-32} width={16} height={34} rx={8} fill={TYRE} />
      <Path d="M-4-16l4 3 4-3M-4-9l4 3 4-3" stroke="#3A4250" strokeWidth={1.2} fill="none" />
      <Circle cx={-13} cy={-17} r={3.5} fill={TYRE} stroke={METAL} strokeWidth={2.5} />
      <Circle cx={13} cy={-17} r={3.5} fill={TYRE} stroke={METAL} strokeWidth={2.5} />
      <Path d="M-13-46q13-6 26 0l-6 13h-14z" fill={SHADED_PAINT} />
      <Path d="M-5-41h10" stroke={TAIL_LIGHT} strokeWidth={5} strokeLinecap="round" />
      <Indicators offsetX={12} y={-33} />
      <NumberPlate y={-32} width={15} />
    </>
  );
}

function Moped() {
  return (
    <>
      <Shadow radius={28} />
      <G transform="translate(0 3) scale(0.96)">
        <Rider />
      </G>
      <Rect x={-5.5} y={-20} width={11} height={22} rx={5.5} fill={TYRE} />
      <Circle cx={12} cy={-10} r={2.5} fill={TYRE} stroke={METAL} strokeWidth={2} />
      <Path d="M-16-15q-4-22 9-25h14q13 3 9 25q-16 5-32 0z" fill={SHADED_PAINT} />
      <Path d="M-8-13l1-27h14l1 27z" fill={PAINT} />
      <Path d="M-8-41h16" stroke={TYRE} strokeWidth={6} strokeLinecap="round" />
      <Path d="M-3-31h6" stroke={TAIL_LIGHT} strokeWidth={6} strokeLinecap="round" />
      <Indicators offsetX={12} y={-25} />
      <NumberPlate y={-23} width={13} />
    </>
  );
}

export const VEHICLE_BY_CATEGORY: Record<Category, ComponentType> = {
  car: Car,
  truck: Truck,
  motorcycle: Motorcycle,
  moped: Moped,
};
