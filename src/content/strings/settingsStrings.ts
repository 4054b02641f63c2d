export const settingsStrings = {
  title: 'Settings',
  /** The word in the pictures that show each setting's effect. */
  sampleWord: 'dog',
  writingMode: {
    title: 'Writing',
    firstLetter: 'First letter',
    wholeWord: 'Whole word',
    caption: 'First letter is a gentle start for ages 3 and 4.',
  },
  letterCase: {
    title: 'Letter case',
    automatic: {
      label: 'Automatic',
      sample: 'Aa',
      caption: 'Capitals in Alphabet, lower case in words, and your own words as you typed them.',
    },
    upper: { label: 'Capitals', sample: 'AB', caption: 'Your child writes only capitals.' },
    lower: {
      label: 'Lower case',
      sample: 'ab',
      caption: 'Your child writes only lower case, in Alphabet too.',
    },
  },
  writingAidsTitle: 'Guide and layout',
  writeFromMemory: {
    label: 'Write from memory',
    caption: 'Hides the guide on 3-star levels until your child needs help.',
  },
  leftHanded: {
    label: 'Left-handed layout',
    caption: 'Puts the writing buttons on the left.',
  },
  speechRate: { title: 'Voice speed', slow: 'Slow', normal: 'Normal' },
  missingVoice: {
    title: 'No offline English voice',
    ios: 'The app cannot speak until you add one. In the Settings app, open Accessibility, Spoken Content (or Read & Speak), Voices, and download an English voice.',
    android:
      'The app cannot speak until you add one. In the Settings app, search for “Text-to-speech”, open the engine’s settings and install English voice data.',
  },
  microphoneTitle: 'Microphone',
  speaking: {
    label: 'Speaking practice',
    caption: 'Turn off if your child isn’t ready to talk or needs to be quiet. No stars are lost.',
  },
  reset: {
    title: 'Start over',
    caption: 'Erases all stars and saved writing. Your purchase and word lists stay.',
    label: 'Reset progress',
    dialogTitle: 'Reset all progress?',
    dialogMessage: 'Every star and all saved writing will be erased. This cannot be undone.',
    confirm: 'Erase progress',
    done: 'Progress has been reset.',
  },
} as const;
