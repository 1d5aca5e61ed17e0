import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { noteFonts } from '@stickleaf/tokens';
import type { FallbackFont, FontId } from '@stickleaf/types';
import { fontAssets } from '../font-assets';

export interface Typefaces {
  provider: SkTypefaceFontProvider;
  /** In the order that Skia tries them for each character. */
  families: string[];
}

let sharedProvider: SkTypefaceFontProvider | undefined;
const registrations = new Map<string, Promise<void>>();

async function register(provider: SkTypefaceFontProvider, font: FallbackFont): Promise<void> {
  const typeface = await loadData(font.asset, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  ).catch(() => null);
  if (typeface) provider.registerFont(typeface, font.family);
  // The rest of the page still draws, and the next note that needs this font tries again.
  else registrations.delete(font.family);
}

/** Hands Skia the fonts that a note needs, each the first time it is asked for. */
export async function loadTypefaces(fontId: FontId, fallbacks: FallbackFont[]): Promise<Typefaces> {
  const provider = (sharedProvider ??= Skia.TypefaceFontProvider.Make());
  const { family } = noteFonts[fontId];
  const fonts = [{ family, asset: fontAssets[family] }, ...fallbacks];
  for (const font of fonts) {
    if (!registrations.has(font.family)) registrations.set(font.family, register(provider, font));
  }
  const families = fonts.map((font) => font.family);
  await Promise.all(families.map((name) => registrations.get(name)));
  return { provider, families };
}
