import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runJsonCommand } from './runJsonCommand';

function readInstalledFile(...pathSegments) {
  return readFileSync(path.join('node_modules', ...pathSegments), 'utf8');
}

describe('the installed expo-speech-recognition', () => {
  const iosRecognizer = readInstalledFile('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');

  test('fails on iOS when on-device recognition is unsupported', () => {
    expect(iosRecognizer).toMatch(
      /requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*return\s*\}/,
    );
  });

  test('does not make the on-device flag conditional on iOS', () => {
    expect(iosRecognizer).not.toContain('if recognizer.supportsOnDeviceRecognition');
  });

  test('reports on-device support for en-US on iOS', () => {
    const source = readInstalledFile(
      'expo-speech-recognition/ios/ExpoSpeechRecognitionModule.swift',
    );

    expect(source).toMatch(/"en-US"\)\)\s+return recognizer\?\.supportsOnDeviceRecognition/);
  });

  test('logs no transcript on Android', () => {
    const source = readInstalledFile(
      'expo-speech-recognition/android/src/main/java',
      'expo/modules/speechrecognition/ExpoSpeechService.kt',
    );

    expect(source.match(/\bLog\.\w\(.*/g)).toEqual([
      expect.stringContaining('Found service for package'),
    ]);
  });
});

describe('the installed expo-speech', () => {
  const source = readInstalledFile(
    'expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );

  test('lists only offline voices on Android', () => {
    expect(source).toContain('textToSpeech.voices.filter { isOfflineVoice(it) }');
  });

  test('does not fall back to the default voice on Android', () => {
    expect(source).toMatch(/setVoice\(voice\) != TextToSpeech\.SUCCESS\) \{[^}]*return\s*\}/);
  });

  test('keeps its engine when the Android activity is recreated', () => {
    expect(source).not.toContain('OnActivityDestroys');
  });

  test('does not throw when the Android engine cannot list its voices', () => {
    expect(source).not.toContain('throw SpeechUnableToGetVoicesException');
  });
});

test.each(['expo-speech', 'expo-speech-recognition'])(
  'Gradle builds %s from its patched source, not from a prebuilt archive',
  (patchedPackageName) => {
    const { modules } = runJsonCommand('expo-modules-autolinking resolve --platform android');

    const { projects } = modules.find(({ packageName }) => packageName === patchedPackageName);

    expect(projects[0]).not.toHaveProperty('publication');
  },
);
