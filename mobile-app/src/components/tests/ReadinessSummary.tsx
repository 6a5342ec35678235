import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccuracyBar } from './AccuracyBar';
import { ReadinessCard } from './ReadinessCard';
import { type Accuracy, roundDownToPercent } from '../../models/accuracy';
import { type Readiness, REQUIRED_STREAK_LENGTH } from '../../models/readiness';
import { Card, Column, DividedItems, MetricRow, Notice, ProgressBar, Section, Text } from '../ui';

interface ReadinessSummaryProps {
  readiness: Readiness;
  /** Whom the recommendation addresses. */
  audience?: 'student' | 'staff';
  /** Lists only this many of the weakest chapters. */
  maxChapterCount?: number;
  /** A button below the recommendation. */
  action?: ReactNode;
}

export function ReadinessSummary({
  readiness,
  audience = 'student',
  maxChapterCount,
  action,
}: ReadinessSummaryProps) {
  const { t } = useTranslation();
  const { recommendation, limits, areas, chapters } = readiness;
  const chapter = 'chapter' in recommendation ? recommendation.chapter.title : '';
  const messageGroup = audience === 'staff' ? 'staffRecommendations' : 'recommendations';

  function renderAccuracy(key: string, label: string, accuracy: Accuracy) {
    const percent = roundDownToPercent(accuracy.correctCount, accuracy.answerCount);
    const valueText = t('common.percent', { percent });
    return (
      <AccuracyBar
        key={key}
        label={label}
        valueText={valueText}
        accuracy={accuracy}
        limits={limits}
      />
    );
  }

  return (
    <Column gap="md">
      <ReadinessCard readiness={readiness} />
      <Notice
        icon="navigate"
        title={t('tests.readiness.nextStep')}
        message={t(`tests.readiness.${messageGroup}.${recommendation.action}`, { chapter })}
      />
      {action}
      <ReadinessMetrics readiness={readiness} />
      {chapters.length > 0 && (
        <>
          <Section title={t('tests.readiness.byArea')}>
            <Card>
              {areas.map((area) =>
                renderAccuracy(
                  area.subjectArea,
                  t(`common.subjectAreas.${area.subjectArea}`),
                  area,
                ),
              )}
            </Card>
          </Section>
          <Section
            title={t(`tests.readiness.${maxChapterCount ? 'weakestChapters' : 'byChapter'}`)}
          >
            <Card>
              {chapters
                .slice(0, maxChapterCount)
                .map((accuracy) =>
                  renderAccuracy(accuracy.chapter.id, accuracy.chapter.title, accuracy),
                )}
            </Card>
            <Text variant="caption" color="tertiary">
              {t('tests.readiness.basis')}
            </Text>
          </Section>
        </>
      )}
    </Column>
  );
}

function ReadinessMetrics({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation();
  const { finalCount, streakLength, seenQuestionCount, questionCount, limits } = readiness;

  return (
    <Card>
      <Column>
        <DividedItems>
          <MetricRow label={t('tests.readiness.finalCount')} value={finalCount} />
          <MetricRow
            label={t('tests.readiness.streak', { officialScore: limits.finalOfficialLevelScore })}
            value={`${Math.min(streakLength, REQUIRED_STREAK_LENGTH)}/${REQUIRED_STREAK_LENGTH}`}
          />
          <MetricRow
            label={t('tests.readiness.seen')}
            value={`${seenQuestionCount}/${questionCount}`}
          />
        </DividedItems>
        <ProgressBar
          label={t('tests.readiness.seen')}
          fraction={seenQuestionCount / Math.max(1, questionCount)}
        />
      </Column>
    </Card>
  );
}
