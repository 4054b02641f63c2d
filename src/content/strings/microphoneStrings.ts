export const microphoneStrings = {
  statuses: {
    notAsked: {
      title: 'Microphone is not set up',
      message: 'Allow it so that the app can hear your child say each word.',
    },
    on: {
      title: 'Microphone is on',
      message: 'Speech is recognized on this device and never saved.',
    },
    off: {
      title: 'Microphone is off',
      message: 'Your child goes straight to writing, and no stars are lost.',
    },
    speechPackMissing: {
      title: 'English speech pack needed',
      message: 'This free download lets the device recognize speech without the internet.',
    },
    unsupported: {
      title: 'Speaking is skipped',
      message:
        'This device cannot recognize English offline. Turning on dictation or updating the system may help. No stars are lost.',
    },
  },
  setUp: 'Set up microphone',
  getSpeechPack: 'Get the speech pack',
  openSystemSettings: 'Open system settings',
  systemSettingsFailed: {
    title: 'Could not open system settings',
    message: 'Open your device’s Settings app and find this app there.',
  },
  setup: {
    title: 'Microphone',
    explanation: {
      title: 'Let Pip hear your child',
      message: 'Pip the parrot listens to each word. Next, your device asks to use the microphone.',
    },
    promises: [
      'Listens only in the speaking step',
      'Nothing is saved or sent',
      'Writing works without it',
    ],
    requestPermission: 'Continue',
    downloadSpeechPack: 'Download speech pack',
    restartDownload: 'Restart download',
    downloadPending: 'The download can take a few minutes.',
    checkAgain: 'Check again',
    notNow: 'Not now',
    continueWithoutSpeaking: 'Continue without speaking',
    requestFailed: {
      title: 'Your device did not respond',
      message: 'You can also set this up later in Parents Corner.',
    },
  },
} as const;
