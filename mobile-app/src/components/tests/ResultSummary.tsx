import { useTranslation } from 'react-i18next';

import { AccuracyBar } from './AccuracyBar';
import { ScoreCard } from './ScoreCard';
import { useStudyQuery } from '../../context/StudyContext';
import { useConnection } from '../../hooks/useConnection';
import { listAreaAccuracies } from '../../models/accuracy';
import type { StoredAttempt } from '../../models/attempts';
import type { AttemptLimits } from '../../services/api/generated';
import { Card, Notice } from '../ui';

interface ResultSummaryProps {
  attempt: StoredAttempt;
  limits: AttemptLimits;
}

export function ResultSummary({ attempt, limits }: ResultSummaryProps) {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { syncError } = useStudyQuery();
  const isDelayed = attempt.syncStatus === 'pending' && (!isOnline || syncError !== null);

  return (
    <>
      <ScoreCard attempt={attempt} limits={limits} />
      {isDelayed && <Notice icon="cloud-upload" message={t('tests.result.pending')} />}
      {attempt.syncStatus === 'rejected' && (
        <Notice tone="warning" icon="warning" message={t('tests.result.rejected')} />
      )}
      <Card>
        {listAreaAccuracies(attempt).map((area) => (
          <AccuracyBar
            key={area.subjectArea}
            label={t(`common.subjectAreas.${area.subjectArea}`)}
            valueText={`${area.correctCount}/${area.answerCount}`}
            accuracy={area}
            limits={limits}
          />
        ))}
      </Card>
    </>
  );
}
