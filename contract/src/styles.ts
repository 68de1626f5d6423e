export const YOGA_STYLE_LABELS = {
  hatha: 'Hatha',
  vinyasa: 'Vinyasa',
  yin: 'Yin',
  ashtanga: 'Ashtanga',
  kundalini: 'Kundalini',
  restorative: 'Restorative',
  power: 'Power',
  iyengar: 'Iyengar',
  prenatal: 'Prenatal',
  other: 'Other',
} as const;

export type YogaStyle = keyof typeof YOGA_STYLE_LABELS;

export const YOGA_STYLES = Object.keys(YOGA_STYLE_LABELS) as YogaStyle[];
