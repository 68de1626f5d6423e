import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { createThemedStyles, sizes } from '../../theme';
import { ErrorView, Skeleton, SkeletonGroup, Stack } from '../common';

interface HostedPageProps {
  url: string;
  /** The accessible name. */
  label: string;
  /** `onReturn` is called when the page opens a path of our server that starts with this. */
  returnPathPrefix: string;
  onReturn: (url: string) => void;
}

export function HostedPageSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.skeleton]}>
      <SkeletonGroup gap="lg">
        <Skeleton width="55%" height={24} />
        <Skeleton width="30%" height={36} />
        <Skeleton height={sizes.field} radius="control" />
        <Skeleton height={sizes.field} radius="control" />
        <Skeleton height={sizes.button} radius="control" />
      </SkeletonGroup>
    </View>
  );
}

/** One of the payment provider's pages in a web view that fills its parent. */
export function HostedPage({
  url,
  label,
  returnPathPrefix,
  onReturn,
}: HostedPageProps): ReactElement {
  const { WebView } = useDevice();
  const { serverUrl } = useSettings();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <ErrorView
        message="We can’t reach the payment service. Check your connection and try again."
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <Stack fill>
      <WebView
        url={url}
        accessibilityLabel={label}
        returnUrlPrefix={serverUrl + returnPathPrefix}
        onReturn={onReturn}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && <HostedPageSkeleton />}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  skeleton: { padding: spacing.gutter, backgroundColor: palette.canvas },
}));
