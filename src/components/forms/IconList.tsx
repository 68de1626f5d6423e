import type { ReactElement } from 'react';
import { Icon, Row, Stack, Text } from '../common';
import type { ColorName, IconName } from '../../theme';

interface IconListProps {
  items: string[];
  icon: IconName;
  color: ColorName;
}

export function IconList({ items, icon, color }: IconListProps): ReactElement {
  return (
    <Stack gap="sm">
      {items.map(item => (
        <Row key={item} align="flex-start">
          <Icon name={icon} color={color} />
          <Text variant="detail">{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}
