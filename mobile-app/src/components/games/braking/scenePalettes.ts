import type { Surface } from '../../../models/stoppingDistance';

export interface ScenePalette {
  hills: string;
  forest: string;
  ground: string;
  verge: string;
  road: string;
  wheelTrack: string;
  marking: string;
  spruce: string;
  spruceTop: string;
}

// prettier-ignore
export const PALETTE_BY_SURFACE: Record<Surface, ScenePalette> = {
  dry: {
    hills: '#A5C8BC', forest: '#4E8A68', ground: '#8FC07A', verge: '#C9C2A6', road: '#4A5260',
    wheelTrack: '#444B58', marking: '#FFFFFF', spruce: '#27694A', spruceTop: '#37805A',
  },
  wet: {
    hills: '#7F949C', forest: '#456860', ground: '#648F66', verge: '#8C8A7C', road: '#2C333F',
    wheelTrack: '#475569', marking: '#E3E6EB', spruce: '#1F4F3E', spruceTop: '#2A604B',
  },
  snow: {
    hills: '#DCE9F3', forest: '#7C9E9E', ground: '#F4F8FC', verge: '#FFFFFF', road: '#D5DFE9',
    wheelTrack: '#B9C6D4', marking: '#F4F8FC', spruce: '#2F6455', spruceTop: '#E8F1F7',
  },
  ice: {
    hills: '#27465A', forest: '#183642', ground: '#8FA9C2', verge: '#B4C9DC', road: '#5F83A3',
    wheelTrack: '#93BAD6', marking: '#C9DCEB', spruce: '#15393D', spruceTop: '#B4C9DC',
  },
};
