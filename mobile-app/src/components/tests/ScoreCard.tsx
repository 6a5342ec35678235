import { useTranslation } from 'react-i18next';

import { roundDownToPercent } from '../../models/accuracy';
import { type Attempt, getDurationSec, hasExtraTime, splitDuration } from '../../models/attempts';
import { getOfficialLevelPercent, isBelowOfficialLevel } from '../../models/readiness';
import type { AttemptLimits } from '../../services/api/generated';
import { Card, Column, Icon, ProgressDial, Row, Tag, Text } from '../ui';

const VERDICTS = {
  passed: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  allCorrect: { tone: 'success', icon: 'star' },
  percentCorrect: { tone: 'accent', icon: null },
} as const;

function getVerdict({ passed, correctness }: Attempt): keyof typeof VERDICTS {
  if (passed === null) {
    return correctness.includes(false) ? 'percentCorrect' : 'allCorrect';
  }
  return passed ? 'passed' : 'failed';
}

function getLevelMessageKey({ passed, score, questionIds }: Attempt, limits: AttemptLimits) {
  if (passed === null) {
    return 'officialLevel';
  }
  if (!isBelowOfficialLevel({ correctCount: score, answerCount: questionIds.length }, limits)) {
    return 'atOfficialLevel';
  }
  return passed ? 'passedBelowOfficialLevel' : 'failedBelowOfficialLevel';
}

export function ScoreCard({ attempt, limits }: { attempt: Attempt; limits: AttemptLimits }) {
  const { t } = useTranslation();
  const questionCount = attempt.questionIds.length;
  const verdict = getVerdict(attempt);
  const { tone, icon } = VERDICTS[verdict];

  return (
    <Card>
      <Column align="center" gap="sm">
        <ProgressDial width={220} fraction={attempt.score / questionCount} tone={tone}>
          <Text variant="number">{`${attempt.score}/${questionCount}`}</Text>
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.3}>
            {t('tests.result.duration', splitDuration(getDurationSec(attempt)))}
          </Text>
        </ProgressDial>
        <Row>
          {icon && <Icon name={icon} size={26} color={tone} />}
          <Text role="heading" variant="title" color={tone}>
            {t(`tests.result.${verdict}`, {
              percent: roundDownToPercent(attempt.score, questionCount),
            })}
          </Text>
        </Row>
        <Text variant="caption" color="tertiary" align="center">
          {t(`tests.result.${getLevelMessageKey(attempt, limits)}`, {
            percent: getOfficialLevelPercent(limits),
            passScore: limits.finalPassScore,
            officialScore: limits.finalOfficialLevelScore,
          })}
        </Text>
        {hasExtraTime(attempt, limits) && <Tag tone="info" label={t('tests.final.extraTime')} />}
      </Column>
    </Card>
  );
}
