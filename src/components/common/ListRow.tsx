import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName, type IconName } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Divider, Row, Stack } from './Layout';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon?: IconName;
  label: string;
  description?: string;
  value?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
}

interface SwitchRowProps extends Pick<
  RowContentProps,
  'icon' | 'label' | 'description' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

function RowContent({
  icon,
  label,
  description,
  value,
  destructive,
  disabled,
  trailing,
}: RowContentProps): ReactElement {
  const labelColor: ColorName = destructive ? 'danger' : 'ink';
  const iconTone = destructive ? 'danger' : 'brand';
  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconDisc icon={icon} size={36} tone={disabled ? 'neutral' : iconTone} />}
      <Stack fill gap="none">
        <View style={styles.labelAndValue}>
          <Text color={disabled ? 'inkMuted' : labelColor}>{label}</Text>
          {value ? (
            <Text variant="detail" color="inkMuted" numberOfLines={2}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="detail" color="inkMuted">
            {description}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}

export function ListRow({ onPress, ...contentProps }: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...contentProps} />;
  return (
    <Touchable feedback="row" disabled={contentProps.disabled} onPress={() => onPress()}>
      <RowContent trailing={<Icon name="chevron-right" color="outline" />} {...contentProps} />
    </Touchable>
  );
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  const { disabled } = contentProps;
  return (
    <Touchable
      feedback="row"
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent
        {...contentProps}
        trailing={<SwitchIndicator checked={value} disabled={disabled} />}
      />
    </Touchable>
  );
}

/** A card that draws a line between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" gap="none">
      {rows.map((row, index) => (
        <View key={row.key} style={styles.groupItem}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.listRow, paddingVertical: spacing.md },
  // A value that does not fit beside the label wraps below it.
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  groupItem: { paddingHorizontal: spacing.lg },
});
