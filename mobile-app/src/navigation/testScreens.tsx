import { Stack } from './routes';
import { CustomTestScreen } from '../screens/student/tests/CustomTestScreen';
import { QuestionReportScreen } from '../screens/student/tests/QuestionReportScreen';
import { ReadinessScreen } from '../screens/student/tests/ReadinessScreen';
import { TestHistoryScreen } from '../screens/student/tests/TestHistoryScreen';
import { TestScreen } from '../screens/student/tests/TestScreen';

export const testScreens = (
  <Stack.Group>
    <Stack.Screen name="CustomTest" component={CustomTestScreen} />
    <Stack.Screen name="QuestionReport" component={QuestionReportScreen} />
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="Test" component={TestScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
    <Stack.Screen name="TestResult" component={TestScreen} />
  </Stack.Group>
);
