import { accountScreens } from './accountScreens';
import { adminScreens } from './adminScreens';
import { forumScreens } from './communityScreens';
import { instructorScreens } from './instructorScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { StaffTabs } from './StaffTabs';
import { useIsSchoolAdmin } from '../hooks/ownSchool';
import { ConversationScreen } from '../screens/common/ConversationScreen';

export function StaffNavigator() {
  const isAdmin = useIsSchoolAdmin();

  return (
    <StackContainer initialRouteNames={['StaffTabs']}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      {accountScreens}
      {instructorScreens}
      {isAdmin && adminScreens}
      {forumScreens}
    </StackContainer>
  );
}
