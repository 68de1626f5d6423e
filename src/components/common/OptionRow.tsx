import type { ReactElement } from 'react';
import { createThemedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
}

/** One choice in a sheet's list. The chosen row is tinted and ticked. */
export function OptionRow({
  label,
  description,
  icon,
  selected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="row"
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {icon && <Icon name={icon} color={selected ? 'brand' : 'inkMuted'} />}
      <Stack fill gap="none">
        <Text variant={selected ? 'bodyStrong' : 'body'} color={selected ? 'brand' : 'ink'}>
          {label}
        </Text>
        {description ? (
          <Text variant="detail" color="inkMuted">
            {description}
          </Text>
        ) : null}
      </Stack>
      {selected && <Icon name="check" color="brand" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: palette.brandWash },
}));
