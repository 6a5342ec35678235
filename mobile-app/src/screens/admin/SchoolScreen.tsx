import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessCodesScreen } from './AccessCodesScreen';
import { SchoolLinksScreen } from './SchoolLinksScreen';
import { StaffMembersScreen } from './StaffMembersScreen';
import { SchoolContactCard } from '../../components/admin/SchoolContactCard';
import { SchoolMenu, type SchoolSection } from '../../components/admin/SchoolMenu';
import {
  Button,
  Footer,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  SplitView,
  TabHeader,
} from '../../components/ui';
import { useOwnSchool } from '../../hooks/ownSchool';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffTabScreenProps } from '../../navigation/routes';

const SCREEN_BY_SECTION = {
  SchoolLinks: SchoolLinksScreen,
  StaffMembers: StaffMembersScreen,
  AccessCodes: AccessCodesScreen,
} satisfies Record<SchoolSection, ComponentType>;

export function SchoolScreen({ navigation }: StaffTabScreenProps<'School'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const schoolQuery = useOwnSchool();
  const refresh = useRefresh(['membership', 'schools']);
  const [section, setSection] = useState<SchoolSection>('SchoolLinks');
  const SectionScreen = SCREEN_BY_SECTION[section];

  const list = (
    <Screen
      header={
        <TabHeader overline={t('common.roles.schoolAdmin')} title={t('common.tabs.School')} />
      }
    >
      <QueryBoundary
        query={schoolQuery}
        skeleton={
          <Skeleton>
            <SkeletonList rowCount={4} />
            <SkeletonBlock height={240} />
          </Skeleton>
        }
      >
        {(school) => (
          <ScrollContent onRefresh={refresh}>
            {!school.isMember && (
              <Notice tone="warning" icon="warning" message={t('admin.notMember')} />
            )}
            <SchoolMenu
              instructorCount={school.instructors.length}
              selectedSection={isTablet ? section : null}
              onSelectSection={isTablet ? setSection : (name) => navigation.navigate(name)}
            />
            <SchoolContactCard school={school} onEdit={() => navigation.navigate('EditSchool')} />
          </ScrollContent>
        )}
      </QueryBoundary>
      {!isTablet && (
        <Footer>
          <Button
            icon="key"
            label={t('admin.codes.generate')}
            onPress={() => navigation.navigate('NewAccessCodes')}
          />
        </Footer>
      )}
    </Screen>
  );

  return <SplitView list={list} detail={<SectionScreen />} />;
}
