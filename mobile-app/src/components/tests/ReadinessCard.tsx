import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { TrendChart } from './TrendChart';
import {
  type Readiness,
  type ReadinessStatus,
  REQUIRED_STREAK_LENGTH,
} from '../../models/readiness';
import type { Tone } from '../../theme';
import { Card, Column, Icon, Row, Tag, Text } from '../ui';

const TONE_BY_STATUS: Record<ReadinessStatus, Tone> = {
  notStarted: 'neutral',
  notYet: 'neutral',
  almost: 'warning',
  ready: 'success',
};

function describeStreak({ streakLength, limits }: Readiness, t: TFunction): string {
  const officialScore = limits.finalOfficialLevelScore;
  if (streakLength === 0) {
    return t('tests.readiness.rule', {
      officialScore,
      streakLength: REQUIRED_STREAK_LENGTH,
      questionCount: limits.finalQuestionCount,
    });
  }
  return streakLength < REQUIRED_STREAK_LENGTH
    ? t('tests.readiness.remaining', {
        officialScore,
        count: REQUIRED_STREAK_LENGTH - streakLength,
      })
    : t('tests.readiness.reached', { officialScore, streakLength });
}

interface ReadinessCardProps {
  readiness: Readiness;
  onPress?: () => void;
}

export function ReadinessCard({ readiness, onPress }: ReadinessCardProps) {
  const { t } = useTranslation();
  const { status, trendScores, limits, weakestArea } = readiness;
  const area = weakestArea && t(`common.subjectAreas.${weakestArea}`).toLowerCase();

  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Text variant="label" color="secondary" fill>
            {t('tests.readiness.heading')}
          </Text>
          <Tag tone={TONE_BY_STATUS[status]} label={t(`tests.readiness.status.${status}`)} />
        </Row>
        <TrendChart scores={trendScores} limits={limits} />
      </Column>
      <Row>
        <Text variant="caption" color="tertiary" fill>
          {describeStreak(readiness, t)}
          {area && ` ${t('tests.readiness.weakestArea', { area })}`}
        </Text>
        {onPress && <Icon name="chevron-forward" size={18} color="tertiary" />}
      </Row>
    </Card>
  );
}
