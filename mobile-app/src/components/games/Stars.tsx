import { useTranslation } from 'react-i18next';

import { MAX_STAR_COUNT } from '../../models/games';
import { Icon, Row } from '../ui';

export function Stars({ starCount, size = 18 }: { starCount: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('games.stars', { number: starCount, total: MAX_STAR_COUNT })}
      gap="xs"
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Icon
          key={index}
          size={size}
          name={index < starCount ? 'star' : 'star-outline'}
          color={index < starCount ? 'accent' : 'tertiary'}
        />
      ))}
    </Row>
  );
}
