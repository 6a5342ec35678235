import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TestLaunchSheet } from './TestLaunchSheet';
import type { Study } from '../../context/StudyContext';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { roundDownToPercent } from '../../models/accuracy';
import { toggleItem } from '../../models/arrays';
import { DEFAULT_CUSTOM_QUESTION_COUNT } from '../../models/questionSelection';
import type { ChapterSummary } from '../../services/api/generated';
import { SignPicture } from '../signs/SignPicture';
import { Button, CheckMark, Footer, ListItem, Section, Stepper, Text, VirtualList } from '../ui';

const QUESTION_COUNT_STEP = 5;

export function CustomTestForm({ study }: { study: Study }) {
  const { t } = useTranslation();
  const launcher = useTestLauncher(study);
  const { chapters, questions, testLimits } = study.course;
  const [chapterIds, setChapterIds] = useState<string[]>([]);
  const [requestedCount, setRequestedCount] = useState(DEFAULT_CUSTOM_QUESTION_COUNT);
  const availableCount = questions.filter(({ chapterId }) => chapterIds.includes(chapterId)).length;
  const minCount = testLimits.customMinQuestionCount;
  const maxCount = Math.min(availableCount, testLimits.customMaxQuestionCount);
  const questionCount = Math.min(requestedCount, maxCount);
  const canStart = questionCount >= minCount;
  const areAllSelected = chapterIds.length === chapters.length;

  function describeChapter({ id, questionCount: count }: ChapterSummary): string {
    const countText = t('tests.questionCount', { count });
    const accuracy = study.readiness.chapters.find(({ chapter }) => chapter.id === id);
    if (!accuracy) {
      return countText;
    }
    const percent = roundDownToPercent(accuracy.correctCount, accuracy.answerCount);
    return t('tests.custom.chapterAccuracy', { questions: countText, percent });
  }

  return (
    <>
      <VirtualList
        items={chapters}
        getKey={({ id }) => id}
        header={
          <Section
            title={t('tests.custom.chapters')}
            detail={t(areAllSelected ? 'common.clear' : 'tests.custom.selectAll')}
            onPressDetail={() => setChapterIds(areAllSelected ? [] : chapters.map(({ id }) => id))}
          />
        }
        renderItem={(chapter) => (
          <ListItem
            role="checkbox"
            aria-checked={chapterIds.includes(chapter.id)}
            leading={<SignPicture path={chapter.iconRef} />}
            title={chapter.title}
            subtitle={describeChapter(chapter)}
            trailing={<CheckMark isChecked={chapterIds.includes(chapter.id)} />}
            onPress={() => setChapterIds(toggleItem(chapterIds, chapter.id))}
          />
        )}
      />
      <Footer>
        {canStart ? (
          <Stepper
            label={t('tests.custom.length')}
            value={questionCount}
            valueText={t('tests.questionCount', { count: questionCount })}
            min={minCount}
            max={maxCount}
            step={QUESTION_COUNT_STEP}
            onChange={setRequestedCount}
          />
        ) : (
          <Text variant="caption" color="secondary" align="center">
            {t('tests.custom.pickChapters', { minCount })}
          </Text>
        )}
        <Button
          label={t('tests.start')}
          isDisabled={!canStart}
          onPress={() => launcher.requestTest({ type: 'custom', chapterIds, questionCount })}
        />
      </Footer>
      <TestLaunchSheet launcher={launcher} />
    </>
  );
}
