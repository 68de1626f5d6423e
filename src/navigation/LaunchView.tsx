import type { ReactElement } from 'react';
import { ErrorView, Logo, Page, Stack } from '../components/common';
import { useAppServices } from '../hooks/useAppServices';
import { useSessionState } from '../hooks/useSession';
import { getErrorMessage } from '../services/requestError';

/** Continues the native launch screen while the session is restored. */
export function LaunchView(): ReactElement {
  const { sessionManager } = useAppServices();
  const session = useSessionState();

  return (
    <Page scroll={false}>
      {session.status === 'restoreFailed' ? (
        <ErrorView
          message={getErrorMessage(session.error)}
          onRetry={() => void sessionManager.restoreSession()}
        />
      ) : (
        <Stack fill align="center" justify="center" role="progressbar" aria-label="Opening Unfurl">
          <Logo size={96} />
        </Stack>
      )}
    </Page>
  );
}
