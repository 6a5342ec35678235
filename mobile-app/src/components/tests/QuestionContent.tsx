import type { PropsWithChildren, Ref } from 'react';
import type { ScrollView } from 'react-native';

import { QuestionView, type QuestionViewProps } from './QuestionView';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ScrollContent } from '../ui';

interface QuestionContentProps extends Omit<QuestionViewProps, 'isWide'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen that asks one question, with `children` below the question. */
export function QuestionContent({
  ref,
  children,
  ...questionViewProps
}: PropsWithChildren<QuestionContentProps>) {
  const isWide = useIsLandscape() && questionViewProps.question.imageRef !== null;

  return (
    <ScrollContent ref={ref} isWide={isWide}>
      <QuestionView isWide={isWide} {...questionViewProps} />
      {children}
    </ScrollContent>
  );
}
