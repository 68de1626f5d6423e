import type { ReactElement } from 'react';
import { IconDisc, Row, Stack, Text } from '../../../components/common';
import type { IconName, Tone } from '../../../theme';

interface EventFactProps {
  icon: IconName;
  tone?: Tone;
  solid?: boolean;
  title: string;
  detail: string | null;
}

export function EventFact({ title, detail, ...discProps }: EventFactProps): ReactElement {
  return (
    <Row accessible gap="md">
      <IconDisc {...discProps} size={40} />
      <Stack fill gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="detail" color="inkMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
