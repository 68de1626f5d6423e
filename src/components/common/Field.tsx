import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

interface FieldProps extends FieldTexts {
  counter?: { count: number; limit: number };
  children: ReactNode;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({ label, hint, error, counter, children }: FieldProps): ReactElement {
  useVoiceOverAnnouncement(error);

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        {counter && (
          <Text variant="caption" color={counter.count > counter.limit ? 'danger' : 'inkMuted'}>
            {counter.count}/{counter.limit}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detailMedium" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="inkMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
