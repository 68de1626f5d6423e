import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import boldUrl from '../../assets/fonts/Inter-Bold.ttf?url';
import mediumUrl from '../../assets/fonts/Inter-Medium.ttf?url';
import regularUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import semiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';

/** Keyed by PostScript name, which is the `fontFamily` on a phone. */
const FONT_URLS = {
  'Inter-Regular': regularUrl,
  'Inter-Medium': mediumUrl,
  'Inter-SemiBold': semiBoldUrl,
  'Inter-Bold': boldUrl,
  MaterialDesignIcons: iconFontUrl,
};

export async function loadFonts(): Promise<void> {
  const fonts = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) => new FontFace(family, `url("${url}")`).load()),
  );
  fonts.forEach(font => document.fonts.add(font));
}
