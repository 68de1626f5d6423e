import type { ReactElement } from 'react';
import { Banner, Button, Divider, Row, Stack, Text } from '../../../components/common';
import { useServerConfig } from '../../../hooks/data/useServerConfig';
import type { SocialSignIn } from '../../../hooks/data/useSocialSignIn';
import { getErrorMessage } from '../../../services/requestError';
import type { IconName } from '../../../theme';

const PROVIDER_ICONS: Record<string, IconName> = {
  apple: 'apple',
  google: 'google',
  microsoft: 'microsoft',
};

function LabelledDivider({ label }: { label: string }): ReactElement {
  return (
    <Row gap="md">
      <Stack fill>
        <Divider />
      </Stack>
      <Text variant="detail" color="inkMuted">
        {label}
      </Text>
      <Stack fill>
        <Divider />
      </Stack>
    </Row>
  );
}

/** One button per provider that the server is configured with. */
export function SocialButtons({
  socialSignIn,
}: {
  socialSignIn: SocialSignIn;
}): ReactElement | null {
  const providers = useServerConfig().data?.signInProviders ?? [];
  const { startSignIn, startingProviderId, isFinishing, error } = socialSignIn;
  if (providers.length === 0) return null;

  return (
    <Stack>
      <LabelledDivider label="or" />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {isFinishing ? (
        <Button label="Signing you in" variant="outline" compact busy />
      ) : (
        providers.map(provider => (
          <Button
            key={provider.id}
            label={`Continue with ${provider.name}`}
            icon={PROVIDER_ICONS[provider.id] ?? 'account-key-outline'}
            variant="outline"
            compact
            busy={provider.id === startingProviderId}
            onPress={() => startSignIn(provider)}
          />
        ))
      )}
    </Stack>
  );
}
