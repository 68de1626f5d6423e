import { YOGA_STYLE_LABELS, type YogaStyle } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useTheme, yogaStyleIcons } from '../../theme';
import { Row, StatusPill, Tag } from '../common';

interface StyleTagProps {
  yogaStyle: YogaStyle;
  solid?: boolean;
}

interface StyleTagListProps {
  yogaStyles: readonly YogaStyle[];
  /** Styles beyond this count are summarised as "+n". */
  maxCount?: number;
  centered?: boolean;
}

export function StyleTag({ yogaStyle, solid }: StyleTagProps): ReactElement {
  const { yogaStyleColors } = useTheme();
  return (
    <Tag
      label={YOGA_STYLE_LABELS[yogaStyle]}
      icon={yogaStyleIcons[yogaStyle]}
      colorPair={yogaStyleColors[yogaStyle]}
      solid={solid}
    />
  );
}

export function StyleTagList({
  yogaStyles,
  maxCount = yogaStyles.length,
  centered,
}: StyleTagListProps): ReactElement {
  const hiddenCount = yogaStyles.length - maxCount;
  return (
    <Row wrap gap="xs" justify={centered ? 'center' : undefined}>
      {yogaStyles.slice(0, maxCount).map(yogaStyle => (
        <StyleTag key={yogaStyle} yogaStyle={yogaStyle} />
      ))}
      {hiddenCount > 0 && <StatusPill label={`+${hiddenCount}`} tone="neutral" />}
    </Row>
  );
}
