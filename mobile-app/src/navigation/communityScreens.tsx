import { Stack } from './routes';
import { BlockedUsersScreen } from '../screens/common/BlockedUsersScreen';
import { NewThreadScreen } from '../screens/common/forum/NewThreadScreen';
import { ThreadScreen } from '../screens/common/forum/ThreadScreen';
import { BattleInvitationScreen } from '../screens/student/battles/BattleInvitationScreen';
import { BattleRoundScreen } from '../screens/student/battles/BattleRoundScreen';
import { BattleScreen } from '../screens/student/battles/BattleScreen';

export const forumScreens = (
  <Stack.Group>
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="NewThread" component={NewThreadScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
  </Stack.Group>
);

export const battleScreens = (
  <Stack.Group>
    <Stack.Screen name="Battle" component={BattleScreen} />
    <Stack.Screen name="BattleInvitation" component={BattleInvitationScreen} />
    <Stack.Screen name="BattleRound" component={BattleRoundScreen} />
  </Stack.Group>
);
