import type { ReactElement } from 'react';
import { Button, Logo, Row, Stack, Text } from '../../../components/common';
import { useSession } from '../../../hooks/useSession';

export function OnboardingHeader(): ReactElement {
  const { signOut } = useSession();

  return (
    <Stack gap="md">
      <Row justify="space-between">
        <Logo size={44} />
        <Button label="Sign out" variant="text" compact onPress={signOut} />
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          A little about you
        </Text>
        <Text color="inkMuted">You can change any of this later in Profile.</Text>
      </Stack>
    </Stack>
  );
}
