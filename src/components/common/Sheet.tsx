import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import type { Action } from './options';
import { Overlay } from './Overlay';
import { PinnedFooter } from './PinnedFooter';
import { Text } from './Text';
import { useDragToDismiss } from './useDragToDismiss';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** A text button beside the title, such as "Clear all". */
  action?: Action;
  footer?: ReactNode;
  fullHeight?: boolean;
  /** False gives a fixed body with no padding, for a list in a full-height sheet. */
  scroll?: boolean;
  children: ReactNode;
}

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Runs once the sheet has gone. Open a system picker or share sheet from here. */
  onClosed?: () => void;
}

function SheetPanel({
  title,
  onClose,
  action,
  footer,
  fullHeight,
  scroll = true,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToDismiss(onClose);
  return (
    <Animated.View
      style={[
        styles.panel,
        fullHeight && styles.fill,
        { paddingBottom: footer ? 0 : insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row gap="xs">
            <Stack fill>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
            </Stack>
            {action && <Button {...action} variant="text" compact />}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {scroll ? (
        <FormScrollView
          alwaysBounceVertical={false}

          contentContainerStyle={styles.content}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <PinnedFooter bottomInset={insets.bottom}>{footer}</PinnedFooter> : null}
    </Animated.View>
  );
}

/**
 * A bottom sheet. Its children mount each time it opens. A sibling sheet or dialog waits until
 * this one has closed; to show one on top, render it among the children.
 */
export function Sheet({ visible, onClosed, ...panelProps }: SheetProps): ReactElement {
  return (
    <Overlay
      visible={visible}
      label={panelProps.title}
      position="bottom"
      onClose={panelProps.onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, spacing }) => ({
  panel: {
    ...shadows.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
  header: { gap: spacing.sm, padding: spacing.sm, paddingLeft: spacing.gutter },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.hairline,
  },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.xs },
}));
