import { Stack } from './routes';
import { CustomTestScreen } from '../screens/student/tests/CustomTestScreen';
import { QuestionReportScreen } from '../screens/student/tests/QuestionReportScreen';
import { ReadinessScreen } from '../screens/student/tests/ReadinessScreen';
import { TestHistoryScreen } from '../screens/student/tests/TestHistoryScreen';
import { TestScreen } from '../screens/student/tests/TestScreen';

// A detached screen can get `display: none`. Its list then measures each row as 0 pt high and
// renders all of them, which takes seconds for a long history.
export const testScreens = (
  <Stack.Group screenOptions={{ detachPreviousScreen: false }}>
    <Stack.Screen name="CustomTest" component={CustomTestScreen} />
    <Stack.Screen name="QuestionReport" component={QuestionReportScreen} />
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="Test" component={TestScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
    <Stack.Screen name="TestResult" component={TestScreen} />
  </Stack.Group>
);
