import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useAuth } from '../context/AuthContext';
import { ChatProvider } from '../context/ChatContext';
import { QueryProvider } from '../context/QueryProvider';
import { RealtimeProvider } from '../context/RealtimeContext';

export function RootNavigator() {
  const { authSession } = useAuth();

  return (
    <QueryProvider key={authSession?.token}>
      {authSession ? (
        <RealtimeProvider>
          <ChatProvider>
            <SignedInNavigator />
          </ChatProvider>
        </RealtimeProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </QueryProvider>
  );
}
