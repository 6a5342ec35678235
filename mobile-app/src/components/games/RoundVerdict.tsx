import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '../../theme';
import { Card, Icon, type IconName, Row, Tag, Text } from '../ui';

export const ICON_BY_VERDICT_TONE = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
} satisfies Record<string, IconName>;

export type VerdictTone = keyof typeof ICON_BY_VERDICT_TONE;

interface RoundVerdictProps {
  tone: VerdictTone;
  title: string;
  points: number;
}

/** How a round ended. `children` explain why. */
export function RoundVerdict({
  tone,
  title,
  points,
  children,
}: PropsWithChildren<RoundVerdictProps>) {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.duration(motion.normalMs)}>
      <Card>
        <Row>
          <Icon name={ICON_BY_VERDICT_TONE[tone]} size={26} color={tone} />
          <Text role="heading" variant="heading" color={tone} fill>
            {title}
          </Text>
          <Tag tone={tone} label={t('games.points', { count: points })} />
        </Row>
        {children}
      </Card>
    </Animated.View>
  );
}
