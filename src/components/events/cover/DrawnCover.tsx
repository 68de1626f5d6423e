import type { YogaStyle } from '@unfurl/contract';
import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { createScene } from './createScene';
import { SCENE_HEIGHT, SCENE_WIDTH } from './paths';

interface DrawnCoverProps {
  yogaStyle: YogaStyle;
  seed: string;
}

/** Fills its parent with a vector landscape, cropped around the centre. */
export const DrawnCover = memo(function DrawnCover({
  yogaStyle,
  seed,
}: DrawnCoverProps): ReactElement {
  const gradientId = useId();
  const { colors, shapes, isMirrored } = createScene(yogaStyle, seed, useTheme().isDark);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="0.62" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
      <G transform={isMirrored ? `translate(${SCENE_WIDTH} 0) scale(-1 1)` : 'scale(1 1)'}>
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
    </Svg>
  );
});
