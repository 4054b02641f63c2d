import { EventEmitter } from 'node:events';

/** The events of expo-speech-recognition's native module. A test emits them. */
export const recognizerEvents = new EventEmitter();

export const recognizerMock = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
  setCategoryIOS: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
  addListener(eventName, listener) {
    recognizerEvents.on(eventName, listener);
    return { remove: () => recognizerEvents.off(eventName, listener) };
  },
};

/** Resets the mock to a device with microphone permission and on-device English. */
export function resetRecognizerMock() {
  jest.resetAllMocks();
  recognizerEvents.removeAllListeners();
  recognizerMock.getMicrophonePermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
  });
  recognizerMock.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizerMock.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-US'] });
}
