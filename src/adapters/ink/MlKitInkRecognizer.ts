import { InkRecognitionModule } from '../../../modules/ink-recognition/InkRecognitionModule';
import { MODEL_LANGUAGE } from '../../domain/handwritingModel/modelStatus';
import type { Stroke } from '../../domain/ink/stroke';
import type { InkCandidate, InkRecognizer } from '../../services/InkRecognizer';

import { createInkLine } from './createInkLine';

export class MlKitInkRecognizer implements InkRecognizer {
  downloadModel(): Promise<void> {
    return InkRecognitionModule.downloadModel(MODEL_LANGUAGE);
  }

  async getModelStatus(): Promise<'missing' | 'ready'> {
    return (await InkRecognitionModule.isModelDownloaded(MODEL_LANGUAGE)) ? 'ready' : 'missing';
  }

  async recognizeStrokes(strokes: readonly Stroke[]): Promise<readonly InkCandidate[]> {
    const texts = await InkRecognitionModule.recognizeLine(MODEL_LANGUAGE, createInkLine(strokes));
    // ML Kit can prefix a candidate with a space.
    return texts.map((text) => ({ text: text.trim() }));
  }
}
