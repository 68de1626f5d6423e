import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, type SpacingName } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { PinnedFooter } from './PinnedFooter';

/** The `contentContainerStyle` of a list inside a fixed page. */
export const listContentStyle = {
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.md,
  paddingBottom: spacing.xl,
};

interface PageProps {
  header?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False gives a fixed body with no padding, for a list or a map. */
  scroll?: boolean;
  /** The gap between the children of a scrolling body. */
  gap?: SpacingName;
  scrollRef?: RefObject<ScrollView | null>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The root of every screen. It handles the safe areas and the keyboard. */
export function Page({
  header,
  footer,
  scroll = true,
  gap = 'xl',
  scrollRef,
  refreshControl,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it pads as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {scroll ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { gap: spacing[gap], paddingBottom: spacing.xl + bodyInset },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedBody, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {footer ? <PinnedFooter bottomInset={bottomInset}>{footer}</PinnedFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ palette }) => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  fixedBody: { flex: 1 },
}));
