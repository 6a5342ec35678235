import { SignPane } from '../../../components/signs/SignPane';
import type { ScreenProps } from '../../../navigation/routes';

export function SignScreen({ navigation, route }: ScreenProps<'Sign'>) {
  return <SignPane {...route.params} onSignChange={(signId) => navigation.setParams({ signId })} />;
}
