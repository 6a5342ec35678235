import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentDetailPane } from './StudentDetailScreen';
import { StudentList } from '../../components/students/StudentList';
import { ChipGroup, NoSelectionState, Screen, SplitView, TabHeader } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { StaffTabScreenProps } from '../../navigation/routes';
import type { StudentSummary } from '../../services/api/generated';

const FILTER_NAMES = ['all', 'own', 'withoutBooking'] as const;

export function StudentsScreen({ navigation }: StaffTabScreenProps<'Students'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const isTablet = useIsTablet();
  const [filterName, setFilterName] = useState<(typeof FILTER_NAMES)[number]>('all');
  const [selectedStudentId, setSelectedStudentId] = useState<string | null>(null);

  function openStudent({ id }: StudentSummary): void {
    if (isTablet) {
      setSelectedStudentId(id);
    } else {
      navigation.navigate('StudentDetail', { studentId: id });
    }
  }

  const list = (
    <Screen
      header={
        <TabHeader overline={account.schoolName ?? undefined} title={t('common.tabs.Students')} />
      }
    >
      <StudentList
        filters={{
          instructorId: filterName === 'own' ? account.id : null,
          withoutBooking: filterName === 'withoutBooking',
        }}
        selectedStudentId={selectedStudentId}
        onPressStudent={openStudent}
      >
        <ChipGroup
          isScrollable
          label={t('students.filter')}
          options={FILTER_NAMES.map((value) => ({ value, label: t(`students.filters.${value}`) }))}
          value={filterName}
          onChange={setFilterName}
        />
      </StudentList>
    </Screen>
  );

  const detail = selectedStudentId ? (
    <StudentDetailPane
      key={selectedStudentId}
      studentId={selectedStudentId}
      onLinkEnded={() => setSelectedStudentId(null)}
    />
  ) : (
    <NoSelectionState
      icon="people-outline"
      title={t('students.selectTitle')}
      message={t('students.selectMessage')}
    />
  );

  return <SplitView list={list} detail={detail} />;
}
