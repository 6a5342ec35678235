import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentAssessments } from '../../components/students/StudentAssessments';
import { StudentChatButton } from '../../components/students/StudentChatButton';
import { StudentChecklist } from '../../components/students/StudentChecklist';
import { StudentEnrolment } from '../../components/students/StudentEnrolment';
import { StudentLessons } from '../../components/students/StudentLessons';
import { StudentPlan } from '../../components/students/StudentPlan';
import { StudentPrivateDriving } from '../../components/students/StudentPrivateDriving';
import { StudentSummaryCard } from '../../components/students/StudentSummaryCard';
import { StudentReadiness } from '../../components/tests/StudentReadiness';
import {
  Button,
  EmptyState,
  Footer,
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  StackHeader,
} from '../../components/ui';
import { useStudent } from '../../hooks/students';
import { useRefresh } from '../../hooks/useRefresh';
import { allowsPrivateDriving } from '../../models/categories';
import type { ScreenProps, StudentRecordTabParams } from '../../navigation/routes';
import { topTabsProps } from '../../navigation/TopTabBar';
import { getErrorReason } from '../../services/api/errors';
import type { StudentDetail } from '../../services/api/generated';

const Tab = createMaterialTopTabNavigator<StudentRecordTabParams>();

export function StudentDetailScreen({ navigation, route }: ScreenProps<'StudentDetail'>) {
  const { studentId } = route.params;

  return (
    <StudentDetailPane key={studentId} studentId={studentId} onLinkEnded={navigation.goBack} />
  );
}

/** Student detail, as a pushed screen or beside a tablet's student list. */
export function StudentDetailPane({
  studentId,
  onLinkEnded,
}: {
  studentId: string;
  onLinkEnded: () => void;
}) {
  const { t } = useTranslation();
  const studentQuery = useStudent(studentId);
  const title = studentQuery.data?.displayName ?? t('common.roles.student');

  if (getErrorReason(studentQuery.error) === 'not_found') {
    return (
      <Screen header={<StackHeader title={title} />}>
        <ScrollContent>
          <EmptyState
            icon="exit"
            tone="neutral"
            title={t('students.leftTitle')}
            message={t('students.leftMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={title}>
          <StudentChatButton studentId={studentId} />
        </StackHeader>
      }
    >
      <QueryBoundary
        query={studentQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={32} />
            <SkeletonBlock height={190} />
            <SkeletonList rowCount={4} />
          </Skeleton>
        }
      >
        {(student) => <StudentRecords student={student} onLinkEnded={onLinkEnded} />}
      </QueryBoundary>
    </Screen>
  );
}

function StudentRecords({
  student,
  onLinkEnded,
}: {
  student: StudentDetail;
  onLinkEnded: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh(['lessons', 'student_overview', 'training']);
  const enrolment = <StudentEnrolment student={student} onLinkEnded={onLinkEnded} />;

  if (student.activeCategory === null) {
    return (
      <ScrollContent onRefresh={refresh}>
        <EmptyState
          icon="help"
          title={t('students.noCategory')}
          message={t('students.noCategoryMessage')}
        />
        {enrolment}
      </ScrollContent>
    );
  }

  const scope = { studentId: student.id, category: student.activeCategory };

  return (
    <>
      <Tab.Navigator
        {...topTabsProps}
        backBehavior="none"
        screenOptions={({ route }) => ({
          ...topTabsProps.screenOptions,
          title: t(`students.tabs.${route.name}`),
        })}
      >
        <Tab.Screen name="StudentOverview">
          {() => (
            <ScrollContent onRefresh={refresh}>
              <StudentSummaryCard student={student} category={scope.category} />
              <StudentPlan scope={scope} nextLessonStart={student.nextLessonStart} />
              <StudentChecklist scope={scope} />
              {enrolment}
            </ScrollContent>
          )}
        </Tab.Screen>
        <Tab.Screen name="StudentLessons">
          {() => <StudentLessons studentId={student.id} />}
        </Tab.Screen>
        <Tab.Screen name="StudentAssessments">
          {() => <StudentAssessments scope={scope} />}
        </Tab.Screen>
        <Tab.Screen name="StudentTests">
          {() => (
            <ScrollContent onRefresh={refresh}>
              <StudentReadiness {...scope} hasFullAccess={student.hasFullAccess} />
            </ScrollContent>
          )}
        </Tab.Screen>
        {allowsPrivateDriving(scope.category) && (
          <Tab.Screen name="StudentPrivateDriving">
            {() => <StudentPrivateDriving scope={scope} />}
          </Tab.Screen>
        )}
      </Tab.Navigator>
      <Footer>
        <Button
          icon="add"
          label={t('lessons.book')}
          onPress={() =>
            navigation.navigate('StudentBooking', { ...scope, studentName: student.displayName })
          }
        />
      </Footer>
    </>
  );
}
