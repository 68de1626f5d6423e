import { LOGO_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX_SIZE } from '@unfurl/contract';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

interface LogoProps {
  size?: number;
  color?: ColorName;
}

export function Logo({ size = 64, color = 'brand' }: LogoProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={palette[color]}
        strokeWidth={LOGO_STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
