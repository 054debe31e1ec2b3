import interUrl from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export async function loadFonts(): Promise<void> {
  const fonts = [
    // The first family in react-native-web's system font stack after Apple's own.
    new FontFace('Segoe UI', `url("${interUrl}")`, { weight: '100 900' }),
    new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`),
  ];
  await Promise.all(fonts.map(async (font) => document.fonts.add(await font.load())));
}
