import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

export const iconSizes = { tag: 14, fact: 16, control: 20, bar: 24, tile: 32 } as const;
