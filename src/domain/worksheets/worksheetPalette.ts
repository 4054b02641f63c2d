/** Dark enough to survive a grayscale printer, and light enough for a pencil to stand out. */
export const worksheetPalette = {
  paper: '#FFFFFF',
  text: '#2B2350',
  secondaryText: '#655E8A',
  border: '#D9D3EE',
  ruledLine: '#9CC3EE',
  baseline: '#E8838A',
  dots: '#6F6A8C',
  startMarker: '#1B9152',
  tile: '#EAE3FF',
  tileLetter: '#6A48F0',
} as const;
