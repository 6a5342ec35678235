import { Stack } from './routes';
import { AboutScreen } from '../screens/common/AboutScreen';
import { ChangePasswordScreen } from '../screens/common/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/common/DeleteAccountScreen';
import { EditAccountScreen } from '../screens/common/EditAccountScreen';
import { InboxScreen } from '../screens/common/InboxScreen';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </Stack.Group>
);
