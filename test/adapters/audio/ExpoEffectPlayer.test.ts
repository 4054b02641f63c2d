import { createAudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';

import { AudioSession } from '../../../src/adapters/audio/AudioSession';
import { ExpoEffectPlayer } from '../../../src/adapters/audio/ExpoEffectPlayer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./recognizerMock').recognizerMock,
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(),
}));

let audioPlayer;
let audioSession;
let effectPlayer;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  audioPlayer = { currentTime: 0, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(audioPlayer);
  audioSession = new AudioSession();
  effectPlayer = new ExpoEffectPlayer(audioSession);
});

async function playChime() {
  effectPlayer.playChime('success');
  await jest.advanceTimersByTimeAsync(0);
}

test('keeps the audio session active after a chime', async () => {
  await playChime();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

test('plays a repeated chime on the same player', async () => {
  await playChime();
  await playChime();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(audioPlayer.play).toHaveBeenCalledTimes(2);
});

test('rewinds a chime that has played before', async () => {
  audioPlayer.currentTime = 0.6;

  await playChime();

  expect(audioPlayer.seekTo).toHaveBeenCalledWith(0);
});

test('plays no chime while the microphone is open', async () => {
  audioSession.runCapture(() => new Promise(() => {}));

  await playChime();

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('pauses a playing chime on stopChimes', async () => {
  await playChime();
  audioPlayer.pause.mockClear();

  effectPlayer.stopChimes();

  expect(audioPlayer.pause).toHaveBeenCalledTimes(1);
});

test('never plays a chime that is stopped before it starts', async () => {
  effectPlayer.playChime('success');

  effectPlayer.stopChimes();
  await jest.advanceTimersByTimeAsync(0);

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('plays a chime after an earlier attempt threw', async () => {
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('No audio output');
  });
  await playChime();

  await playChime();

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('requests a light impact', () => {
  effectPlayer.playLightHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
