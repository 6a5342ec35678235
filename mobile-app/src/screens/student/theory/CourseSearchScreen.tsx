import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultItem } from '../../../components/theory/SearchResultItem';
import {
  EmptyState,
  ListToolbar,
  QueryBoundary,
  Screen,
  SearchField,
  Section,
  StackHeader,
  VirtualList,
} from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
import { buildSearchIndex, searchCourse } from '../../../models/courseSearch';
import { splitSearchTerms } from '../../../models/search';
import type { ContentBundle } from '../../../services/api/generated';

function SearchResults({ course, searchText }: { course: ContentBundle; searchText: string }) {
  const { t } = useTranslation();
  const searchIndex = useMemo(() => buildSearchIndex(course), [course]);
  const terms = splitSearchTerms(searchText);
  const results = terms.length > 0 ? searchCourse(searchIndex, terms) : [];
  const emptyStateName = terms.length > 0 ? 'empty' : 'intro';

  return (
    <VirtualList
      // A new search starts at the top.
      key={searchText}
      items={results}
      getKey={(entry) => entry.key}
      renderItem={(entry) => <SearchResultItem entry={entry} terms={terms} />}
      header={
        results.length > 0 && (
          <Section title={t('theory.search.resultCount', { count: results.length })} />
        )
      }
      emptyState={
        <EmptyState
          icon="search"
          title={t(`theory.search.${emptyStateName}Title`)}
          message={t(`theory.search.${emptyStateName}Message`)}
        />
      }
    />
  );
}

export function CourseSearchScreen() {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('theory.search.title')} />}>
      <ListToolbar>
        <SearchField
          autoFocus
          placeholder={t('theory.search.placeholder')}
          onSearch={setSearchText}
        />
      </ListToolbar>
      <QueryBoundary query={courseQuery}>
        {(course) => <SearchResults course={course} searchText={searchText} />}
      </QueryBoundary>
    </Screen>
  );
}
