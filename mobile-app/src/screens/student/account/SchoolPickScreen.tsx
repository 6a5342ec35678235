import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeading } from '../../../components/account/OnboardingHeading';
import { SchoolRequestSheet } from '../../../components/account/SchoolRequestSheet';
import {
  Button,
  EmptyState,
  Footer,
  IconTile,
  ListItem,
  ListToolbar,
  QueryBoundary,
  Screen,
  SearchField,
  StackHeader,
  Tag,
  VirtualList,
} from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useSchoolSearch } from '../../../hooks/schools';
import type { ScreenProps } from '../../../navigation/routes';
import type { SchoolSummary } from '../../../services/api/generated';

export function SchoolPickScreen({ navigation, route }: ScreenProps<'SchoolPick'>) {
  const { t } = useTranslation();
  const isOnboarding = route.params?.isOnboarding ?? false;
  const { schoolId } = useAccount();
  const [searchText, setSearchText] = useState('');
  const schoolsQuery = useSchoolSearch(searchText);
  const [selectedSchool, setSelectedSchool] = useState<SchoolSummary | null>(null);

  function leaveScreen(): void {
    if (isOnboarding) {
      navigation.reset({ routes: [{ name: 'StudentTabs' }] });
    } else {
      navigation.goBack();
    }
  }

  function renderSchool(school: SchoolSummary) {
    const isCurrent = school.id === schoolId;
    return (
      <ListItem
        title={school.name}
        subtitle={`${school.town} · ${school.address}`}
        leading={<IconTile icon="business" tone={isCurrent ? 'accent' : 'neutral'} />}
        trailing={
          isCurrent ? <Tag tone="accent" label={t('auth.schoolPick.current')} /> : undefined
        }
        onPress={isCurrent ? undefined : () => setSelectedSchool(school)}
      />
    );
  }

  return (
    <Screen header={!isOnboarding && <StackHeader title={t('auth.schoolPick.header')} />}>
      <ListToolbar>
        {isOnboarding && (
          <OnboardingHeading
            stepNumber={3}
            title={t('auth.schoolPick.title')}
            subtitle={t('auth.schoolPick.subtitle')}
          />
        )}
        <SearchField placeholder={t('auth.schoolPick.search')} onSearch={setSearchText} />
      </ListToolbar>
      <QueryBoundary query={schoolsQuery}>
        {(schools) => (
          <VirtualList
            items={schools}
            getKey={(school) => school.id}
            renderItem={renderSchool}
            emptyState={
              <EmptyState
                icon="search"
                title={t('auth.schoolPick.empty.title')}
                message={t('auth.schoolPick.empty.message')}
              />
            }
            pagination={schoolsQuery}
          />
        )}
      </QueryBoundary>
      {isOnboarding && (
        <Footer>
          <Button variant="secondary" label={t('auth.schoolPick.skip')} onPress={leaveScreen} />
        </Footer>
      )}
      {selectedSchool && (
        <SchoolRequestSheet
          school={selectedSchool}
          onClose={() => setSelectedSchool(null)}
          onRequested={leaveScreen}
        />
      )}
    </Screen>
  );
}
