const GLYPH_ICON_PREFIX = 'glyphs:';

/** Returns the `iconAsset` of an icon that is drawn from the glyphs of `text`. */
export function createGlyphIconAsset(text: string): string {
  return GLYPH_ICON_PREFIX + text;
}

/** Returns the characters that `iconAsset` draws, or null if it is the name of a picture. */
export function getGlyphIconText(iconAsset: string): string | null {
  return iconAsset.startsWith(GLYPH_ICON_PREFIX) ? iconAsset.slice(GLYPH_ICON_PREFIX.length) : null;
}
