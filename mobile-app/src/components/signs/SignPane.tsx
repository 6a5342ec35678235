import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SignPager } from './SignPager';
import { useCourseQuery } from '../../context/CourseContext';
import { filterSigns, type SignFilter } from '../../models/signs';
import { ReaderSkeleton } from '../theory/ReaderSkeleton';
import { QueryBoundary, Screen, StackHeader } from '../ui';

interface SignPaneProps {
  signId: string;
  /** Selects the signs that swiping reaches. */
  filter: SignFilter;
  onSignChange: (signId: string) => void;
}

/** A phone's pushed screen, or a tablet's detail pane. */
export function SignPane({ filter: { group, searchText }, ...pagerProps }: SignPaneProps) {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();
  const allSigns = courseQuery.data?.signs;
  const filteredSigns = useMemo(
    () => allSigns && filterSigns(allSigns, { group, searchText }),
    [allSigns, group, searchText],
  );

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('signs.sign')} />}>
      <QueryBoundary query={{ ...courseQuery, data: filteredSigns }} skeleton={<ReaderSkeleton />}>
        {(signs) => <SignPager key={`${group}/${searchText}`} signs={signs} {...pagerProps} />}
      </QueryBoundary>
    </Screen>
  );
}
