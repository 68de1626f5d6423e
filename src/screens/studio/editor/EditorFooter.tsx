import type { ReactElement } from 'react';
import { Banner, Button, Row } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage, hasErrorCode } from '../../../services/requestError';
import type { EditorAction, EventSubmission } from './useEventSubmission';

const DRAFT_BUTTONS = [
  { action: 'saveDraft', label: 'Save draft', variant: 'outline' },
  { action: 'publish', label: 'Publish', variant: 'primary' },
] as const;
const PUBLISHED_BUTTONS = [
  { action: 'saveChanges', label: 'Save changes', variant: 'primary' },
] as const;

interface EditorFooterProps {
  isPublished: boolean;
  isUploading: boolean;
  submission: EventSubmission;
  onAction: (action: EditorAction) => void;
}

export function EditorFooter({
  isPublished,
  isUploading,
  submission,
  onAction,
}: EditorFooterProps): ReactElement {
  const isOffline = useIsOffline();
  const { error, pendingAction } = submission;
  const isBlocked = isOffline || isUploading || pendingAction !== null;
  return (
    <>
      {error !== null && !hasErrorCode(error, 'payouts_required') && (
        <Banner tone="danger" message={getErrorMessage(error)} />
      )}
      <Row align="stretch">
        {(isPublished ? PUBLISHED_BUTTONS : DRAFT_BUTTONS).map(({ action, ...buttonProps }) => (
          <Button
            key={action}
            {...buttonProps}
            fill
            busy={action === pendingAction}
            disabled={isBlocked && action !== pendingAction}
            onPress={() => onAction(action)}
          />
        ))}
      </Row>
    </>
  );
}
