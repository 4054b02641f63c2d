import { writeFileSync } from 'node:fs';

import { getGlyph, glyphCharacters } from '../../src/domain/ink/glyphTable';

import { flattenPath } from './flattenPath';

const OUTPUT_PATH = 'src/domain/ink/guidePolylines.generated.json';

// svg-path-properties integrates an arc again for every point, which is too slow for the app.
const polylinesByCharacter = Object.fromEntries(
  glyphCharacters.map((character) => [character, getGlyph(character).strokePaths.map(flattenPath)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(polylinesByCharacter)}\n`);
