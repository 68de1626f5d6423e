import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles } from '../../theme';
import { Icon, Row, Text } from '../common';

const MINUTE_MS = 60_000;

interface OfflineBarProps {
  /** The `dataUpdatedAt` of the query that the screen shows. */
  updatedAt?: number;
}

/** `updatedAt` comes from the phone's clock, so it cannot be compared with `useNow()`. */
function DataAge({ updatedAt }: Required<OfflineBarProps>): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const age =
    nowMs - updatedAt < MINUTE_MS
      ? 'just now'
      : formatDistanceStrict(updatedAt, nowMs, { addSuffix: true, roundingMethod: 'floor' });
  return <Text variant="detail">Updated {age}</Text>;
}

/** A full-width bar for a page's header. It renders nothing while the app is online. */
export function OfflineBar({ updatedAt }: OfflineBarProps): ReactElement | null {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Row accessible role="status" aria-live="polite" gutter style={styles.bar}>
      <Icon name="cloud-off-outline" size="fact" color="caution" />
      <Text variant="detailStrong" color="caution" style={styles.title}>
        Offline
      </Text>
      {updatedAt ? <DataAge updatedAt={updatedAt} /> : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  bar: { paddingVertical: spacing.sm, backgroundColor: palette.cautionWash },
  title: { flexShrink: 0 },
}));
