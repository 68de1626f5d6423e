import { YOGA_STYLE_LABELS, YOGA_STYLES, type YogaStyle } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, yogaStyleIcons } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';

interface StyleTileProps {
  yogaStyle: YogaStyle;
  /** Undefined makes the tile a button instead of a checkbox. */
  selected: boolean | undefined;
  onPress: () => void;
}

interface StyleTileGridProps {
  /** Makes the tiles checkboxes. Update it with `toggleItem`. */
  selectedStyles?: readonly YogaStyle[];
  /** The tiles to show. Defaults to all ten. */
  yogaStyles?: readonly YogaStyle[];
  onPress: (yogaStyle: YogaStyle) => void;
}

function StyleTile({ yogaStyle, selected, onPress }: StyleTileProps): ReactElement {
  const { palette, yogaStyleColors } = useTheme();
  const { solid, wash } = yogaStyleColors[yogaStyle];
  const color = selected ? palette.onFill : solid;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: selected ? solid : wash }]}
    >
      <Icon name={yogaStyleIcons[yogaStyle]} size="tile" tint={color} />
      <Text variant="bodyStrong" align="center" style={{ color }}>
        {YOGA_STYLE_LABELS[yogaStyle]}
      </Text>
      {selected && (
        <View style={styles.tick}>
          <Icon name="check-circle" tint={color} />
        </View>
      )}
    </Touchable>
  );
}

export function StyleTileGrid({
  selectedStyles,
  yogaStyles = YOGA_STYLES,
  onPress,
}: StyleTileGridProps): ReactElement {
  return (
    <Row role="group" aria-label="Styles" wrap gap="md" align="stretch">
      {yogaStyles.map(yogaStyle => (
        <StyleTile
          key={yogaStyle}
          yogaStyle={yogaStyle}
          selected={selectedStyles?.includes(yogaStyle)}
          onPress={() => onPress(yogaStyle)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 92,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  tick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
