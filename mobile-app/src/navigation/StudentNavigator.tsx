import { accountScreens } from './accountScreens';
import { chatScreens } from './chatScreens';
import { battleScreens, forumScreens } from './communityScreens';
import { drivingScreens } from './drivingScreens';
import { gameScreens } from './gameScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { StudentTabs } from './StudentTabs';
import { testScreens } from './testScreens';
import { theoryScreens } from './theoryScreens';
import { useAccount } from '../context/AccountContext';
import { CourseProvider } from '../context/CourseContext';
import { DownloadsProvider } from '../context/DownloadsContext';
import { StudyProvider } from '../context/StudyContext';
import { useValidGrant } from '../hooks/grants';
import { CategoryPickScreen } from '../screens/student/account/CategoryPickScreen';
import { RedeemCodeScreen } from '../screens/student/account/RedeemCodeScreen';
import { SchoolPickScreen } from '../screens/student/account/SchoolPickScreen';

export function StudentNavigator() {
  const { activeCategory } = useAccount();
  const grant = useValidGrant();

  return (
    <CourseProvider hasFullAccess={grant !== undefined}>
      <StudyProvider>
        <DownloadsProvider>
          <StackContainer initialRouteNames={[activeCategory ? 'StudentTabs' : 'CategoryPick']}>
            <Stack.Screen name="StudentTabs" component={StudentTabs} />
            <Stack.Screen name="CategoryPick" component={CategoryPickScreen} />
            <Stack.Screen name="SchoolPick" component={SchoolPickScreen} />
            <Stack.Screen name="RedeemCode" component={RedeemCodeScreen} />
            {accountScreens}
            {battleScreens}
            {chatScreens}
            {drivingScreens}
            {forumScreens}
            {gameScreens}
            {testScreens}
            {theoryScreens}
          </StackContainer>
        </DownloadsProvider>
      </StudyProvider>
    </CourseProvider>
  );
}
