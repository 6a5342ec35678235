import { StaffNavigator } from './StaffNavigator';
import { StudentNavigator } from './StudentNavigator';
import { AccountContext } from '../context/AccountContext';
import { useAuthSession } from '../context/AuthContext';
import { useAccountQuery } from '../hooks/account';
import { AccountLoadingScreen } from '../screens/common/AccountLoadingScreen';

export function SignedInNavigator() {
  const { role } = useAuthSession();
  const accountQuery = useAccountQuery();

  if (!accountQuery.data) {
    return <AccountLoadingScreen accountQuery={accountQuery} />;
  }
  return (
    <AccountContext value={accountQuery.data}>
      {role === 'student' ? <StudentNavigator /> : <StaffNavigator />}
    </AccountContext>
  );
}
