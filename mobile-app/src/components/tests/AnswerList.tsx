import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerCard } from './AnswerCard';
import { useAttemptQuestions } from '../../hooks/attempts';
import { getItemAt, toggleItem } from '../../models/arrays';
import type { Attempt } from '../../models/attempts';
import type { ContentBundle } from '../../services/api/generated';
import { Notice, Section, VirtualList } from '../ui';

interface AnswerListProps {
  attempt: Attempt;
  course: ContentBundle;
  header: ReactNode;
}

/** The wrong answers of `attempt`, or all of them on request or when none is wrong. */
export function AnswerList({ attempt, course, header }: AnswerListProps) {
  const { t } = useTranslation();
  const questions = useAttemptQuestions(attempt, course);
  const allIndexes = attempt.questionIds.map((_, index) => index);
  const wrongIndexes = allIndexes.filter((index) => !attempt.correctness[index]);
  const [showsAll, setShowsAll] = useState(wrongIndexes.length === 0);
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const canFilter = wrongIndexes.length > 0 && attempt.score > 0;
  const filterLabel = t(showsAll ? 'tests.result.showWrong' : 'tests.result.showAll');

  function renderAnswer(index: number) {
    const question = questions[index];
    if (!question) {
      return (
        <Notice
          tone="neutral"
          icon="cloud-download-outline"
          title={t('tests.question.number', { number: index + 1 })}
          message={t('tests.result.questionMissing')}
        />
      );
    }
    return (
      <AnswerCard
        number={index + 1}
        question={question}
        answer={getItemAt(attempt.answers, index)}
        isExpanded={expandedIndexes.includes(index)}
        onToggle={() => setExpandedIndexes(toggleItem(expandedIndexes, index))}
      />
    );
  }

  return (
    <VirtualList
      layout="cards"
      items={(showsAll ? allIndexes : wrongIndexes).map((index) => ({ index }))}
      getKey={({ index }) => String(index)}
      renderItem={({ index }) => renderAnswer(index)}
      header={
        <>
          {header}
          <Section
            title={
              showsAll
                ? t('tests.result.allAnswers')
                : t('tests.result.wrongAnswers', { count: wrongIndexes.length })
            }
            detail={canFilter ? filterLabel : undefined}
            onPressDetail={canFilter ? () => setShowsAll(!showsAll) : undefined}
          />
        </>
      }
    />
  );
}
