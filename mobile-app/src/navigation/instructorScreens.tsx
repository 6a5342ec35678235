import { Stack } from './routes';
import { DateRangeCancellationScreen } from '../screens/instructor/DateRangeCancellationScreen';
import { EditSlotScreen } from '../screens/instructor/EditSlotScreen';
import { FeedbackScreen } from '../screens/instructor/FeedbackScreen';
import { NewSlotScreen } from '../screens/instructor/NewSlotScreen';
import { PendingFeedbackScreen } from '../screens/instructor/PendingFeedbackScreen';
import { SlotAssignmentScreen } from '../screens/instructor/SlotAssignmentScreen';
import { SlotDetailScreen } from '../screens/instructor/SlotDetailScreen';
import { StudentBookingScreen } from '../screens/instructor/StudentBookingScreen';
import { StudentDetailScreen } from '../screens/instructor/StudentDetailScreen';

export const instructorScreens = (
  <Stack.Group>
    <Stack.Screen name="DateRangeCancellation" component={DateRangeCancellationScreen} />
    <Stack.Screen name="EditSlot" component={EditSlotScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
    <Stack.Screen name="NewSlot" component={NewSlotScreen} />
    <Stack.Screen name="PendingFeedback" component={PendingFeedbackScreen} />
    <Stack.Screen name="SlotAssignment" component={SlotAssignmentScreen} />
    <Stack.Screen name="SlotDetail" component={SlotDetailScreen} />
    <Stack.Screen name="StudentBooking" component={StudentBookingScreen} />
    <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
  </Stack.Group>
);
