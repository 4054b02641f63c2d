import type { TextMeasurement } from './measureTexts';

const MIN_CONTRAST_RATIO = 4.5;

/** Red, green and blue, from 0 to 255. */
type Rgb = readonly [number, number, number];

/** Describes each of `texts` whose WCAG 2 contrast ratio is too low. */
export function findContrastFaults(texts: readonly TextMeasurement[]): string[] {
  return texts.flatMap(({ text, color, backgroundColors }) => {
    const background = backgroundColors.reduceRight<Rgb>(blendColor, [0, 0, 0]);
    const luminances = [background, blendColor(background, color)].map(getRelativeLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    if (ratio >= MIN_CONTRAST_RATIO) return [];
    return `"${text}" has a contrast of ${ratio.toFixed(2)}, under ${MIN_CONTRAST_RATIO}`;
  });
}

/** Paints `cssColor`, in `rgb()` or `rgba()` notation, over `background`. */
function blendColor(background: Rgb, cssColor: string): Rgb {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
  const blendChannel = (top: number, bottom: number): number => top * alpha + bottom * (1 - alpha);
  return [
    blendChannel(red, background[0]),
    blendChannel(green, background[1]),
    blendChannel(blue, background[2]),
  ];
}

function getRelativeLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}
