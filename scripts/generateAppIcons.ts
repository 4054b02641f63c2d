// Composes the app icons and the splash image from the SVG files in assets/source.

import { readFileSync } from 'node:fs';

import sharp from 'sharp';

interface Layer {
  readonly sourceName: string;
  /** The square of the source's coordinates that fills the image: "x y width height". */
  readonly viewBox: string;
}

const SOURCE_DIRECTORY = 'assets/source';
const OUTPUT_DIRECTORY = 'assets/app';
const IMAGE_SIZE_PX = 1024;

/** Keeps the mascot inside the central circle, 66 dp of 108, that no Android launcher clips. */
const SAFE_ZONE_VIEW_BOX = '-65 -81 374 374';

const backgroundLayer: Layer = { sourceName: 'icon-background', viewBox: '0 0 100 100' };

const layersByImageName: Record<string, readonly Layer[]> = {
  icon: [backgroundLayer, { sourceName: 'mascot', viewBox: '32 -6 188 188' }],
  'adaptive-background': [backgroundLayer],
  'adaptive-foreground': [{ sourceName: 'mascot', viewBox: SAFE_ZONE_VIEW_BOX }],
  'adaptive-monochrome': [{ sourceName: 'mascot-silhouette', viewBox: SAFE_ZONE_VIEW_BOX }],
  splash: [{ sourceName: 'mascot', viewBox: '7 -6 230 230' }],
};

function readLayerSvg({ sourceName, viewBox }: Layer): string {
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${sourceName}.svg`, 'utf8');
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

async function writeImage(name: string, layers: readonly Layer[]): Promise<void> {
  const size = `width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${layers.map(readLayerSvg).join('')}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (layers.includes(backgroundLayer)) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function generateAppIcons(): Promise<void> {
  const images = Object.entries(layersByImageName);
  await Promise.all(images.map(([name, layers]) => writeImage(name, layers)));
  console.log(`Wrote ${images.length} images to ${OUTPUT_DIRECTORY}.`);
}

void generateAppIcons();
