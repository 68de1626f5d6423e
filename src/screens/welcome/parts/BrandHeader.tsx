import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Logo, Row, Stack, Text } from '../../../components/common';
import { createThemedStyles } from '../../../theme';

/** Below this window height, the large mark would push the sign-in button off the screen. */
const MIN_HEIGHT_FOR_LARGE_MARK = 740;

export function BrandHeader(): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_MARK;

  return (
    <Stack gap="sm" align="center">
      {!isCompact && (
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Logo size={72} color="onFill" />
          </View>
        </View>
      )}
      <Row>
        {isCompact && <Logo size={44} />}
        <Text role="heading" variant="display" color="brand">
          Unfurl
        </Text>
      </Row>
      <Text color="inkMuted" align="center">
        {'Find yoga teachers you love.\nBook your place on the mat.'}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, spacing }) => ({
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.brandWash,
  },
  disc: {
    ...shadows.glow,
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: palette.brand,
  },
}));
