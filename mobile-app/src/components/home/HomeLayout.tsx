import type { ReactNode } from 'react';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { TwoColumns } from '../ui';

interface HomeLayoutProps {
  progress: ReactNode;
  lesson: ReactNode;
  shortcuts: ReactNode;
  plan: ReactNode;
}

/** One column on a phone. A tablet has two, below `progress` in portrait and including it in landscape. */
export function HomeLayout({ progress, lesson, shortcuts, plan }: HomeLayoutProps) {
  const isTablet = useIsTablet();
  const isLandscape = useIsLandscape();
  const actions = (
    <>
      {lesson}
      {shortcuts}
      {plan}
    </>
  );
  const lessonAndPlan = (
    <>
      {lesson}
      {plan}
    </>
  );

  if (isTablet && isLandscape) {
    return <TwoColumns left={progress} right={actions} />;
  }
  return (
    <>
      {progress}
      {isTablet ? <TwoColumns left={lessonAndPlan} right={shortcuts} /> : actions}
    </>
  );
}
