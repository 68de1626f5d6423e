import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type SpacingName } from '../../theme';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import type { Action } from './options';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: Action;
}

interface SectionProps extends SectionHeaderProps {
  gap?: SpacingName;
  children: ReactNode;
}

function SectionHeader({ title, subtitle, action }: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Stack fill gap="xxs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="inkMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="text" compact />
        </View>
      )}
    </Row>
  );
}

export function Section({ gap, children, ...headerProps }: SectionProps): ReactElement {
  return (
    <Stack gap={gap}>
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

// The negative margin aligns the button's label, rather than its touch target, with the title.
const styles = StyleSheet.create({ action: { margin: -spacing.sm } });
