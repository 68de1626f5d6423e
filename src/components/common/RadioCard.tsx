import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Rendered before the label, as `icon` is. */
  picture?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function RadioCard({
  label,
  description,
  icon,
  picture,
  selected,
  onPress,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="card"
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && <IconDisc icon={icon} size={40} solid={selected} />}
      {picture}
      <Stack fill gap="xxs">
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="detail" color="inkMuted">
            {description}
          </Text>
        ) : null}
      </Stack>
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        size="bar"
        color={selected ? 'brand' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brandWash },
}));
