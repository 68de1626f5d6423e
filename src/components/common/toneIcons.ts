import type { IconName, Tone } from '../../theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'check-circle-outline',
  danger: 'alert-circle-outline',
  caution: 'alert-outline',
  notice: 'information-outline',
  neutral: 'information-outline',
};
