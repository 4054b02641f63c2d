export interface TextMeasurement {
  readonly text: string;
  /** A computed CSS color. */
  readonly color: string;
  /** The computed CSS colors behind the text, nearest first. The last one is opaque. */
  readonly backgroundColors: readonly string[];
}

/**
 * Returns the colors of each text on a plain background. Text over a picture or a gradient, and
 * the text of a disabled control, are left out. It runs in the page, so it can import nothing.
 */
export function measureTexts(): TextMeasurement[] {
  const scope = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1) ?? document.body;

  function isReadableText(element: Element): boolean {
    const hasText =
      element.matches('textarea, input:not([type=checkbox], [type=range])') ||
      [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
    return (
      hasText &&
      element instanceof HTMLElement &&
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [aria-disabled=true]')
    );
  }

  function findBackgroundColors(element: Element): string[] | null {
    element.scrollIntoView({ block: 'nearest', behavior: 'instant' });
    const { x, y, width, height } = element.getBoundingClientRect();
    const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
    if (!layers.includes(element)) return null;

    const colors: string[] = [];
    for (const layer of layers.slice(layers.indexOf(element))) {
      const { backgroundColor, backgroundImage } = getComputedStyle(layer);
      if (layer.matches('img, svg *') || backgroundImage !== 'none') return null;
      colors.push(backgroundColor);
      if (backgroundColor.startsWith('rgb(')) return colors;
    }
    return null;
  }

  // `elementsFromPoint` skips layers that ignore touches, such as scenery.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = ':is(#root, body) * { pointer-events: auto !important }';
  const measurements = [...scope.querySelectorAll('*')]
    .filter(isReadableText)
    .flatMap((element) => {
      const backgroundColors = findBackgroundColors(element);
      if (backgroundColors === null) return [];
      const text = element.textContent || (element.ariaLabel ?? '');
      return { text, color: getComputedStyle(element).color, backgroundColors };
    });
  style.remove();
  return measurements;
}
