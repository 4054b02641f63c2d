import { InkRecognitionModule } from '../../../modules/ink-recognition/InkRecognitionModule';
import { createInkLine } from '../../../src/adapters/ink/createInkLine';
import { MlKitInkRecognizer } from '../../../src/adapters/ink/MlKitInkRecognizer';

jest.mock('../../../modules/ink-recognition/InkRecognitionModule', () => ({
  InkRecognitionModule: {
    isModelDownloaded: jest.fn(),
    downloadModel: jest.fn(),
    recognizeLine: jest.fn(),
  },
}));

const bindings = jest.mocked(InkRecognitionModule);
const recognizer = new MlKitInkRecognizer();
const strokes = [[{ x: 10, y: 20, t: 0 }]];

beforeEach(() => jest.resetAllMocks());

test.each([
  [true, 'ready'],
  [false, 'missing'],
])('reports isModelDownloaded %s as %s', async (isDownloaded, expected) => {
  bindings.isModelDownloaded.mockResolvedValue(isDownloaded);

  expect(await recognizer.getModelStatus()).toBe(expected);
});

test('downloads the en-US model', async () => {
  await recognizer.downloadModel();

  expect(bindings.downloadModel).toHaveBeenCalledWith('en-US');
});

test('rejects when the download fails', async () => {
  bindings.downloadModel.mockRejectedValue(new Error('No space left'));

  await expect(recognizer.downloadModel()).rejects.toThrow('No space left');
});

test('passes the strokes to the en-US model as one line', async () => {
  bindings.recognizeLine.mockResolvedValue([]);

  await recognizer.recognizeStrokes(strokes);

  expect(bindings.recognizeLine).toHaveBeenCalledWith('en-US', createInkLine(strokes));
});

test('returns the candidates in rank order without a leading space', async () => {
  bindings.recognizeLine.mockResolvedValue([' dog', 'clog']);

  expect(await recognizer.recognizeStrokes(strokes)).toEqual([{ text: 'dog' }, { text: 'clog' }]);
});
