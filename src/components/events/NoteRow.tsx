import type { ReactElement } from 'react';
import { IconDisc, Row, Stack, Text } from '../common';
import type { IconName, Tone } from '../../theme';

interface NoteRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function NoteRow({ icon, tone, title, message }: NoteRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconDisc icon={icon} tone={tone} size={40} />
      <Stack fill gap="xxs">
        <Text variant="detailStrong">{title}</Text>
        <Text variant="detail" color="inkMuted">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
