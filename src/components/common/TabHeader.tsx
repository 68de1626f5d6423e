import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Controls below the title, such as a search field or segments. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactElement {
  return (
    <Stack gutter style={styles.header}>
      <Row>
        <Stack fill gap="none">
          <Text role="heading" variant="headline" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="inkMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
