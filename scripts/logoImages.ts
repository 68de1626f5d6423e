import sharp from 'sharp';
import { LOGO_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX_SIZE } from '@unfurl/contract';

interface LogoImage {
  /** The side of the square image: pixels for a PNG, dp for a vector drawable. */
  size: number;
  /** The fraction of `size` that the logo's view box covers. */
  logoScale: number;
  color: string;
}

function computeOffset(logoScale: number): string {
  return ((LOGO_VIEW_BOX_SIZE * (1 - logoScale)) / 2).toFixed(1);
}

/** With `backgroundColor` the PNG has no alpha channel, as the App Store requires of an icon. */
export function renderLogoPng(
  { size, logoScale, color }: LogoImage,
  backgroundColor?: string,
): Promise<Buffer> {
  const offset = computeOffset(logoScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">
    <path d="${LOGO_PATH}" transform="translate(${offset} ${offset}) scale(${logoScale})"
      fill="none" stroke="${color}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  if (backgroundColor) image.flatten({ background: backgroundColor });
  return image.png().toBuffer();
}

export function renderLogoDrawable({ size, logoScale, color }: LogoImage): string {
  const offset = computeOffset(logoScale);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${LOGO_VIEW_BOX_SIZE}"
    android:viewportHeight="${LOGO_VIEW_BOX_SIZE}">
    <group
        android:scaleX="${logoScale}"
        android:scaleY="${logoScale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        <path
            android:pathData="${LOGO_PATH}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeWidth="${LOGO_STROKE_WIDTH}" />
    </group>
</vector>`;
}
