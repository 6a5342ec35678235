import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentItem } from './StudentItem';
import { useStudents } from '../../hooks/students';
import type { ListStudentsData, StudentSummary } from '../../services/api/generated';
import { EmptyState, ListToolbar, QueryBoundary, SearchField, VirtualList } from '../ui';

interface StudentListProps {
  filters: NonNullable<ListStudentsData['query']>;
  selectedStudentId?: string | null;
  onPressStudent: (student: StudentSummary) => void;
}

/** A searchable list of the school's students. `children` are the controls for `filters`. */
export function StudentList({
  filters,
  selectedStudentId,
  onPressStudent,
  children,
}: PropsWithChildren<StudentListProps>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = { ...filters, q: searchText };
  const studentsQuery = useStudents(query);
  const emptyReason = Object.values(query).some(Boolean) ? 'noMatch' : 'empty';

  return (
    <>
      <ListToolbar>
        <SearchField placeholder={t('students.search')} onSearch={setSearchText} />
        {children}
      </ListToolbar>
      <QueryBoundary query={studentsQuery}>
        {(students) => (
          <VirtualList
            items={students}
            getKey={(student) => student.id}
            renderItem={(student) => (
              <StudentItem
                student={student}
                isSelected={student.id === selectedStudentId}
                onPress={() => onPressStudent(student)}
              />
            )}
            emptyState={
              <EmptyState
                icon="people"
                title={t(`students.${emptyReason}.title`)}
                message={t(`students.${emptyReason}.message`)}
              />
            }
            pagination={studentsQuery}
            onRefresh={studentsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </>
  );
}
