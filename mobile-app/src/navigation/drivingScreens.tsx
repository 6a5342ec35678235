import { Stack } from './routes';
import { SchoolInfoScreen } from '../screens/student/driving/SchoolInfoScreen';
import { LessonBookingScreen } from '../screens/student/lessons/LessonBookingScreen';
import { LessonDetailScreen } from '../screens/student/lessons/LessonDetailScreen';
import { StudentRequestScreen } from '../screens/student/lessons/StudentRequestScreen';
import { PrivateSessionScreen } from '../screens/student/training/PrivateSessionScreen';
import { SelfAssessmentScreen } from '../screens/student/training/SelfAssessmentScreen';

export const drivingScreens = (
  <Stack.Group>
    <Stack.Screen name="LessonBooking" component={LessonBookingScreen} />
    <Stack.Screen name="LessonDetail" component={LessonDetailScreen} />
    <Stack.Screen name="PrivateSession" component={PrivateSessionScreen} />
    <Stack.Screen name="SchoolInfo" component={SchoolInfoScreen} />
    <Stack.Screen name="SelfAssessment" component={SelfAssessmentScreen} />
    <Stack.Screen name="StudentRequest" component={StudentRequestScreen} />
  </Stack.Group>
);
