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
    <>
      <Shadow radius={54} />
      <Path
        d="M-37-20v17M-26-20v17M26-20v17M37-20v17"
        stroke={TYRE}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path d="M-49-76v10M49-76v10" stroke={TRIM} strokeWidth={5} strokeLinecap="round" />
      <Rect x={-44} y={-112} width={88} height={86} rx={4} fill={PAINT} />
      <Path d="M-39-107h78v76h-78zM0-107v76" stroke={SHADED_PAINT} strokeWidth={2} fill="none" />
      <Path d="M-8-104v48M8-104v48M-8-62h-7M8-62h7" stroke={TRIM} strokeWidth={1.5} />
      <Rect x={-44} y={-26} width={88} height={12} rx={2} fill={TRIM} />
      <Path d="M-38-20h11M27-20h11" stroke={TAIL_LIGHT} strokeWidth={6} strokeLinecap="round" />
      <Path d="M-38-10h76" stroke={METAL} strokeWidth={3} strokeLinecap="round" />
      <LearnerPlate y={-47} width={34} />
      <NumberPlate y={-23} width={26} />
    </>
  );
}

function Rider() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-22-66l-5-14M22-66l5-14" stroke={METAL} strokeWidth={1.5} />
      <Path d="M-30-82h5M25-82h5" stroke={METAL} strokeWidth={5} />
      <Path d="M-9-50l-11 9 2 22M9-50l11 9-2 22" stroke="#3A4250" strokeWidth={9} fill="none" />
      <Path d="M-13-79l-11 13M13-79l11 13" stroke="#5A6372" strokeWidth={8} />
      <Path d="M-13-50l-3-28q0-7 8-8h16q8 1 8 8l-3 28z" fill={PAINT} />
      <LearnerPlate y={-75} width={22} />
      <Circle cy={-94} r={10.5} fill="#F3F4F6" />
      <Path d="M0-103v17" stroke="#2DD4BF" strokeWidth={3.5} />
    </G>
  );
}

function Motorcycle() {
  return (
    <>
      <Shadow radius={30} />
      <Rider />
      <Rect x={-7} y={-34} width={14} height={36} rx={7} fill={TYRE} />
      <Circle cx={13} cy={-21} r={4} fill={TYRE} stroke={METAL} strokeWidth={2.5} />
      <Path d="M-13-52h26l-6 18h-14z" fill={SHADED_PAINT} />
      <Path d="M-5-43h10" stroke={TAIL_LIGHT} strokeWidth={5} strokeLinecap="round" />
      <NumberPlate y={-33} width={15} />
    </>
  );
}

function Moped() {
  return (
    <>
      <Shadow radius={26} />
      <G transform="scale(0.9)">
        <Rider />
      </G>
      <Rect x={-5} y={-20} width={10} height={22} rx={5} fill={TYRE} />
      <Path d="M-17-16q-2-26 10-28h14q12 2 10 28q-17 6-34 0z" fill={SHADED_PAINT} />
      <Path d="M-9-44h18" stroke={TRIM} strokeWidth={6} strokeLinecap="round" />
      <Path d="M-3-34h6" stroke={TAIL_LIGHT} strokeWidth={6} strokeLinecap="round" />
      <NumberPlate y={-26} width={13} />
    </>
  );
}

export const VEHICLE_BY_CATEGORY: Record<Category, ComponentType> = {
  car: Car,
  truck: Truck,
  motorcycle: Motorcycle,
  moped: Moped,
};
