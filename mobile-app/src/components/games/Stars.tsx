import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { MAX_STAR_COUNT } from '../../models/games';
import { Row } from '../ui';

const STAR_PATH = 'M12 2l3.1 6.6 7.1.9-5.2 5 1.3 7.1-6.3-3.5-6.3 3.5L7 14.5l-5.2-5 7.1-.9z';

export function Stars({ starCount, size = 18 }: { starCount: number; size?: number }) {
  const { t } = useTranslation();
  const { accent, border } = useTheme().colors;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('games.stars', { number: starCount, total: MAX_STAR_COUNT })}
      gap="xs"
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Svg key={index} width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={STAR_PATH}
            fill={index < starCount ? accent.fill : 'none'}
            stroke={index < starCount ? accent.stroke : border.control}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      ))}
    </Row>
  );
}
