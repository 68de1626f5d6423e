import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme, type IconName, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import type { Action } from './options';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'notice',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { solid, wash } = useTheme().tones[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[styles.banner, { backgroundColor: wash }]}
    >
      <Icon name={icon} tint={solid} />
      <Stack fill gap="sm">
        <Stack gap="xxs">
          {title ? (
            <Text variant="detailStrong" style={{ color: solid }}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail">{message}</Text>
        </Stack>
        {action && (
          <Row>
            <Button {...action} variant="outline" compact />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
});
