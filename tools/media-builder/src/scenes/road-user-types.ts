/** Sizes are in metres. People and two-wheelers are larger than life, to be legible on a phone. */
interface RoadUserTraits {
  length: number;
  width: number;
  /** Default speed in metres per second of film. */
  speed: number;
  group: 'motor' | 'rail' | 'cycle' | 'foot';
}

export const ROAD_USER_TYPES = {
  car: { length: 4.4, width: 1.95, speed: 4, group: 'motor' },
  van: { length: 5.4, width: 2.1, speed: 4, group: 'motor' },
  truck: { length: 8.5, width: 2.5, speed: 4, group: 'motor' },
  semiTruck: { length: 5.6, width: 2.5, speed: 4, group: 'motor' },
  bus: { length: 11, width: 2.5, speed: 4, group: 'motor' },
  tractor: { length: 4.2, width: 2.3, speed: 2, group: 'motor' },
  snowplough: { length: 8.5, width: 2.8, speed: 3, group: 'motor' },
  ambulance: { length: 5.6, width: 2.1, speed: 6, group: 'motor' },
  policeCar: { length: 4.4, width: 1.95, speed: 6, group: 'motor' },
  fireEngine: { length: 8.5, width: 2.5, speed: 6, group: 'motor' },
  motorcycle: { length: 2.8, width: 1.1, speed: 4, group: 'motor' },
  moped: { length: 2.4, width: 1, speed: 4, group: 'motor' },
  tram: { length: 15, width: 2.4, speed: 4, group: 'rail' },
  train: { length: 48, width: 3, speed: 14, group: 'rail' },
  cyclist: { length: 2.3, width: 0.95, speed: 2.5, group: 'cycle' },
  eScooter: { length: 1.7, width: 0.95, speed: 2.5, group: 'cycle' },
  pedestrian: { length: 1.1, width: 1.7, speed: 1.3, group: 'foot' },
  child: { length: 0.9, width: 1.3, speed: 1.8, group: 'foot' },
  caneUser: { length: 1.1, width: 1.7, speed: 0.9, group: 'foot' },
  wheelchairUser: { length: 1.9, width: 1.7, speed: 1.1, group: 'foot' },
  pramPusher: { length: 2.4, width: 1.7, speed: 1.1, group: 'foot' },
  policeOfficer: { length: 1.1, width: 1.7, speed: 1.3, group: 'foot' },
  roadWorker: { length: 1.1, width: 1.7, speed: 1.3, group: 'foot' },
  horseRider: { length: 3.4, width: 1.2, speed: 1.5, group: 'foot' },
  elk: { length: 3.6, width: 1.3, speed: 2, group: 'foot' },
  deer: { length: 2.3, width: 0.8, speed: 3, group: 'foot' },
  boar: { length: 2, width: 1, speed: 2.5, group: 'foot' },
  dog: { length: 1.5, width: 0.6, speed: 1.3, group: 'foot' },
  ball: { length: 0.8, width: 0.8, speed: 2.5, group: 'foot' },
} satisfies Record<string, RoadUserTraits>;

export type RoadUserType = keyof typeof ROAD_USER_TYPES;

export const PEDESTRIAN_TYPES: RoadUserType[] = [
  'pedestrian',
  'child',
  'caneUser',
  'wheelchairUser',
  'pramPusher',
];

interface TrailerTraits {
  length: number;
  width: number;
  /** Distance from the towing vehicle's rear end forward to the hitch. */
  hitchInset: number;
  /** Distances from the hitch back to the trailer's centre and to its effective axle. */
  centreDistance: number;
  axleDistance: number;
}

export const TRAILER_TYPES = {
  light: { length: 2.8, width: 1.9, hitchInset: 0, centreDistance: 2.5, axleDistance: 2.6 },
  caravan: { length: 5, width: 2.3, hitchInset: 0, centreDistance: 3.6, axleDistance: 3.7 },
  heavy: { length: 8.5, width: 2.5, hitchInset: 0.4, centreDistance: 6, axleDistance: 6 },
  semi: { length: 11.5, width: 2.5, hitchInset: 1.7, centreDistance: 4.9, axleDistance: 7.2 },
} satisfies Record<string, TrailerTraits>;

export type TrailerType = keyof typeof TRAILER_TYPES;
