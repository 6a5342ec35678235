import type { SceneSpec } from './schema/scene';

const SUMMER = {
  ground: '#A5CC8F',
  field: '#B7D596',
  verge: '#BCD3A0',
  asphalt: '#4A525E',
  shoulder: '#58616D',
  gravel: '#B3A387',
  pavement: '#D5D9DE',
  cyclePath: '#B58579',
  foliage: '#4E8F5B',
  foliageHighlight: '#68A86D',
  conifer: '#356F50',
  roofs: ['#C1503F', '#6B7583', '#C9794A', '#56606E', '#9C5A4B'],
};

export type Palette = typeof SUMMER;

const RAIN: Palette = {
  ...SUMMER,
  ground: '#8DB585',
  field: '#9BBD89',
  verge: '#A2BC94',
  asphalt: '#39424F',
  shoulder: '#47505D',
  pavement: '#B9C1CB',
};

const WINTER: Palette = {
  ground: '#EDF3F8',
  field: '#F8FBFD',
  verge: '#FFFFFF',
  asphalt: '#77838F',
  shoulder: '#A3AEB9',
  gravel: '#BFC6CC',
  pavement: '#D3DCE5',
  cyclePath: '#C4B6B6',
  foliage: '#A9BDBD',
  foliageHighlight: '#FFFFFF',
  conifer: '#4C7A68',
  roofs: ['#DCE6EF', '#D0DBE6'],
};

export const PALETTES: Record<SceneSpec['weather'], Palette> = {
  clear: SUMMER,
  fog: SUMMER,
  rain: RAIN,
  winter: WINTER,
  snowfall: WINTER,
};
