import type { YogaStyle } from '@unfurl/contract';
import type { IconName } from './icons';
import type { ColorPair } from './palette';

export const yogaStyleIcons: Record<YogaStyle, IconName> = {
  hatha: 'yoga',
  vinyasa: 'waves',
  yin: 'moon-waning-crescent',
  ashtanga: 'white-balance-sunny',
  kundalini: 'meditation',
  restorative: 'spa',
  power: 'lightning-bolt',
  iyengar: 'cube-outline',
  prenatal: 'human-pregnant',
  other: 'leaf',
};

export const lightYogaStyleColors: Record<YogaStyle, ColorPair> = {
  hatha: { solid: '#0A7E1D', wash: '#E5F6E4' },
  vinyasa: { solid: '#006FBC', wash: '#E5F2FF' },
  yin: { solid: '#4338A8', wash: '#EDEFFF' },
  ashtanga: { solid: '#8A6600', wash: '#FAEFDA' },
  kundalini: { solid: '#9C27B0', wash: '#FAEAFD' },
  restorative: { solid: '#007979', wash: '#DAF7F6' },
  power: { solid: '#C03F00', wash: '#FFEBE5' },
  iyengar: { solid: '#795548', wash: '#FCECE7' },
  prenatal: { solid: '#BA3C6F', wash: '#FFEAEF' },
  other: { solid: '#4A5568', wash: '#ECF0F8' },
};

export const darkYogaStyleColors: Record<YogaStyle, ColorPair> = {
  hatha: { solid: '#87D087', wash: '#203720' },
  vinyasa: { solid: '#80C0FF', wash: '#1B3249' },
  yin: { solid: '#ADB3FF', wash: '#2C2D49' },
  ashtanga: { solid: '#E0B453', wash: '#3C2E0F' },
  kundalini: { solid: '#DF9FEB', wash: '#3C2840' },
  restorative: { solid: '#38D3D3', wash: '#053838' },
  power: { solid: '#FF9E7D', wash: '#46271D' },
  iyengar: { solid: '#DCAF9F', wash: '#412A22' },
  prenatal: { solid: '#FC97B8', wash: '#45252F' },
  other: { solid: '#ADBBD3', wash: '#2A313D' },
};
