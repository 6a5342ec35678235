import { accountScreens } from './accountScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { StaffTabs } from './StaffTabs';

export function StaffNavigator() {
  return (
    <StackContainer initialRouteNames={['StaffTabs']}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      {accountScreens}
    </StackContainer>
  );
}
