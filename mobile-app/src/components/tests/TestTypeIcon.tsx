import type { AttemptType } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { type IconName, IconTile } from '../ui';

const ICON_BY_TYPE: Record<AttemptType, { icon: IconName; tone: Tone }> = {
  quick: { icon: 'flash', tone: 'accent' },
  final: { icon: 'stopwatch', tone: 'accent' },
  review: { icon: 'repeat', tone: 'info' },
  custom: { icon: 'options', tone: 'success' },
  retry: { icon: 'refresh', tone: 'neutral' },
};

export function TestTypeIcon({ type }: { type: AttemptType }) {
  return <IconTile {...ICON_BY_TYPE[type]} />;
}
