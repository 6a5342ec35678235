import { Stack } from './routes';
import { AccessCodeBatchScreen } from '../screens/admin/AccessCodeBatchScreen';
import { AccessCodesScreen } from '../screens/admin/AccessCodesScreen';
import { EditSchoolScreen } from '../screens/admin/EditSchoolScreen';
import { NewAccessCodesScreen } from '../screens/admin/NewAccessCodesScreen';
import { NewInvitationScreen } from '../screens/admin/NewInvitationScreen';
import { SchoolLinksScreen } from '../screens/admin/SchoolLinksScreen';
import { StaffMembersScreen } from '../screens/admin/StaffMembersScreen';

export const adminScreens = (
  <Stack.Group>
    <Stack.Screen name="AccessCodeBatch" component={AccessCodeBatchScreen} />
    <Stack.Screen name="AccessCodes" component={AccessCodesScreen} />
    <Stack.Screen name="EditSchool" component={EditSchoolScreen} />
    <Stack.Screen name="NewAccessCodes" component={NewAccessCodesScreen} />
    <Stack.Screen name="NewInvitation" component={NewInvitationScreen} />
    <Stack.Screen name="SchoolLinks" component={SchoolLinksScreen} />
    <Stack.Screen name="StaffMembers" component={StaffMembersScreen} />
  </Stack.Group>
);
