import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type IconName, type Tone } from '../../theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Stack } from './Layout';
import type { Action } from './options';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  /** Further controls below `action`. */
  children?: ReactNode;
}

interface ErrorViewProps {
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function EmptyView({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <Stack gap="gutter" align="center" justify="center" style={styles.container}>
      <IconDisc icon={icon} size={96} tone={tone} />
      <Stack gap="sm" role={tone === 'danger' ? 'alert' : undefined} style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="inkMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

export function ErrorView({
  message,

  onRetry,
  retrying,
}: ErrorViewProps): ReactElement {
  return (
    <EmptyView
      icon="cloud-alert-outline"
      tone="danger"
      title="That didn’t load"
      message={message}
      action={{ label: 'Try again', onPress: onRetry, busy: retrying }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxxl },
  texts: { width: '100%', maxWidth: 310 },
});
