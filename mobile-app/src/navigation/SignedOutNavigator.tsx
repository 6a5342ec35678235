import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { SignedOutLayout } from '../components/account/SignedOutLayout';
import { useAuth } from '../context/AuthContext';
import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { InvitationScreen } from '../screens/auth/InvitationScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

export function SignedOutNavigator() {
  const { endReason } = useAuth();

  return (
    <SignedOutLayout>
      <StackContainer
        initialRouteNames={endReason === 'tokenRejected' ? ['Welcome', 'SignIn'] : ['Welcome']}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      </StackContainer>
    </SignedOutLayout>
  );
}
