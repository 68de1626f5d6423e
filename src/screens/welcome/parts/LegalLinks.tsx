import type { ReactElement } from 'react';
import { Button, Row, Stack, Text } from '../../../components/common';
import { useOpenUrl } from '../../../components/links/useOpenUrl';
import { useServerConfig } from '../../../hooks/data/useServerConfig';

function LinkButton({ label, url }: { label: string; url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return <Button label={label} variant="text" compact onPress={() => openUrl(url)} />;
}

export function LegalLinks(): ReactElement {
  const { termsUrl, privacyUrl } = useServerConfig().data ?? {};

  return (
    <Stack gap="none" align="center">
      <Text variant="detail" color="inkMuted" align="center">
        Unfurl is free for students.
        {termsUrl ? ' By continuing, you accept the terms of use.' : null}
      </Text>
      <Row wrap justify="center">
        {termsUrl ? <LinkButton label="Terms of use" url={termsUrl} /> : null}
        {privacyUrl ? <LinkButton label="Privacy policy" url={privacyUrl} /> : null}
      </Row>
    </Stack>
  );
}
