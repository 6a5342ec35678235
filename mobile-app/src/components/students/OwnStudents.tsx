import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentItem } from './StudentItem';
import { useAccount } from '../../context/AccountContext';
import { useStudents } from '../../hooks/students';
import { ListCard, Section } from '../ui';

const MAX_STUDENT_COUNT = 5;

/** The first of the students who take lessons with the signed-in instructor. */
export function OwnStudents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const students = useStudents({ instructorId: useAccount().id, limit: MAX_STUDENT_COUNT }).data;

  if (!students?.length) {
    return null;
  }
  return (
    <Section
      title={t('students.filters.own')}
      detail={t('students.showAll')}
      onPressDetail={() => navigation.navigate('StaffTabs', { screen: 'Students' })}
    >
      <ListCard>
        {students.map((student) => (
          <StudentItem
            key={student.id}
            student={student}
            onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
