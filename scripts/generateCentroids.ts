import { writeFileSync } from 'node:fs';

import { fitGlyphModels } from './ink/fitGlyphModels';
import { readInkSamples } from './ink/readInkSamples';

const OUTPUT_PATH = 'src/domain/ink/features/glyphModels.generated.json';

const trainingDirectory = process.argv[2];
if (trainingDirectory === undefined) {
  throw new Error('Usage: npm run generate:centroids -- <training directory>');
}
const models = fitGlyphModels(readInkSamples(trainingDirectory));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(models)}\n`);
