import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDevice } from '../hooks/useDevice';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSessionState } from '../hooks/useSession';
import type { SessionState } from '../services/sessionManager';
import { useTheme } from '../theme';
import type { StackRoutes } from '../types/routes';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchView } from './LaunchView';
import { LinkRedirect } from './LinkRedirect';
import { RootStack, type NavigationFlow } from './RootStack';
import { usePendingLink } from './usePendingLink';

function selectFlow(session: SessionState): NavigationFlow {
  if (session.status !== 'signedIn') return 'signIn';
  return session.user.displayName === '' ? 'onboarding' : 'main';
}

/** A separate component, so that the state of these hooks does not render the navigator again. */
function SignedInEffects(): null {
  useRealtimeUpdates();
  useReminderSync();
  return null;
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const { crashReporter } = useDevice();
  const session = useSessionState();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { route: pendingRoute, clearRoute } = usePendingLink();

  if (session.status === 'restoring' || session.status === 'restoreFailed') return <LaunchView />;

  const flow = selectFlow(session);
  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <NavigationContainer
        ref={navigation}
        theme={theme.navigation}
        documentTitle={{ enabled: false }}
      >
        <RootStack flow={flow} />
        {flow === 'main' && <SignedInEffects />}
        {flow === 'main' && pendingRoute && (
          <LinkRedirect navigation={navigation} route={pendingRoute} onOpened={clearRoute} />
        )}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
