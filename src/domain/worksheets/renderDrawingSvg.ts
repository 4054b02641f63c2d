import escapeHtml from 'escape-html';

import type { Drawing, DrawingPath, ImageFrame } from './drawing';

interface EmbeddedImage {
  /** Unique in the document. */
  readonly elementId: string;
  readonly dataUri: string;
}

export function renderDrawingSvg(drawing: Drawing, label: string, image?: EmbeddedImage): string {
  const attributes = renderAttributes({
    role: 'img',
    'aria-label': label,
    viewBox: `0 0 ${drawing.width} ${drawing.height}`,
    fill: 'none',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
  const images = image === undefined ? '' : renderImages(drawing.imageFrames, image);
  return `<svg ${attributes}>${drawing.paths.map(renderPath).join('')}${images}</svg>`;
}

function renderPath({ strokeWidth, strokeDasharray, ...otherAttributes }: DrawingPath): string {
  const attributes = renderAttributes({
    ...otherAttributes,
    'stroke-width': strokeWidth,
    'stroke-dasharray': strokeDasharray,
  });
  return `<path ${attributes}/>`;
}

/** Embeds the image data once, however many frames show it. */
function renderImages(
  frames: readonly ImageFrame[],
  { elementId, dataUri }: EmbeddedImage,
): string {
  const attributes = renderAttributes({ id: elementId, href: dataUri, width: 1, height: 1 });
  const copies = frames.map(({ x, y, size }) => {
    const transform = `translate(${x} ${y}) scale(${size})`;
    return `<use ${renderAttributes({ href: `#${elementId}`, transform })}/>`;
  });
  return `<defs><image ${attributes}/></defs>${copies.join('')}`;
}

function renderAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${escapeHtml(String(value))}"`)
    .join(' ');
}
