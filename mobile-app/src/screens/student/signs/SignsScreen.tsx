import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignGrid } from '../../../components/signs/SignGrid';
import { SignGroupChips } from '../../../components/signs/SignGroupChips';
import { SignPane } from '../../../components/signs/SignPane';
import {
  IconButton,
  ListToolbar,
  QueryBoundary,
  Screen,
  SearchField,
  SplitView,
  StackHeader,
} from '../../../components/ui';
import { useCourseQuery } from '../../../context/CourseContext';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { createSignSelection, filterSigns, type SignSelection } from '../../../models/signs';
import type { ScreenProps } from '../../../navigation/routes';
import type { SignGroup, SignRead } from '../../../services/api/generated';

const SEARCH_DEBOUNCE_MS = 120;

export function SignsScreen({ navigation }: ScreenProps<'Signs'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const courseQuery = useCourseQuery();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<SignGroup | null>(null);
  const [chosenSelection, setChosenSelection] = useState<SignSelection>();
  const filter = useMemo(() => ({ group, searchText }), [group, searchText]);
  const signs = courseQuery.data?.signs ?? [];
  const firstSign = isTablet ? filterSigns(signs, filter)[0] : undefined;
  const selection = chosenSelection ?? (firstSign && createSignSelection(firstSign, searchText));

  function openSign(sign: SignRead): void {
    if (isTablet) {
      setChosenSelection(createSignSelection(sign, searchText));
    } else {
      navigation.navigate('Sign', createSignSelection(sign, searchText));
    }
  }

  const list = (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader title={t('signs.title')}>
          <IconButton
            icon="game-controller-outline"
            label={t('theory.games.signs.title')}
            onPress={() => navigation.navigate('Game', { game: 'signs' })}
          />
        </StackHeader>
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('signs.search')}
          defaultValue={searchText}
          debounceMs={SEARCH_DEBOUNCE_MS}
          onSearch={setSearchText}
        />
        {searchText === '' && <SignGroupChips signs={signs} group={group} onChange={setGroup} />}
      </ListToolbar>
      <QueryBoundary query={courseQuery}>
        {() => (
          <SignGrid
            signs={signs}
            filter={filter}
            selectedSignId={selection?.signId}
            onSelectGroup={setGroup}
            onOpenSign={openSign}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
  const detail = selection && (
    <SignPane
      {...selection}
      onSignChange={(signId) => setChosenSelection({ ...selection, signId })}
    />
  );

  return <SplitView list={list} detail={detail} />;
}
