import { Stack } from './routes';
import { GameScreen } from '../screens/student/games/GameScreen';
import { GamesScreen } from '../screens/student/games/GamesScreen';

export const gameScreens = (
  <Stack.Group>
    <Stack.Screen name="Game" component={GameScreen} />
    <Stack.Screen name="Games" component={GamesScreen} />
  </Stack.Group>
);
