// The privacy statements must agree with docs/privacy.md.
export const aboutStrings = {
  title: 'About and privacy',
  headline: 'Private by design',
  summary: 'No ads, accounts or analytics',
  privacyTitle: 'Privacy',
  privacyTopics: {
    voice: {
      title: 'Your child’s voice',
      message:
        'Speech is recognized on this device. No audio or transcript is saved or sent anywhere.',
    },
    writing: {
      title: 'Your child’s writing',
      message:
        'Handwriting is read on this device. The first and latest writing of each level is kept for you to see.',
    },
    storage: {
      title: 'What is stored',
      message:
        'Stars, writing, word lists, settings and whether you own the full version. They stay on this device and in its own backups. Uninstalling the app deletes them from this device.',
    },
    internet: {
      title: 'When the internet is used',
      message:
        'To download the handwriting model from Google and, on some devices, a speech pack. Your app store handles buying and restoring, so the app never sees payment details. A tracing sheet goes only to the printer you choose.',
    },
  },
  openPolicy: 'Read the privacy policy',
  policyFailed: {
    title: 'Could not open the privacy policy',
    message: 'Check that this device allows a web browser, then try again.',
  },
  creditsTitle: 'Credits',
  credits: [
    { title: 'Pictures', message: 'Fluent Emoji by Microsoft. MIT License.' },
    { title: 'Icons', message: 'Phosphor Icons. MIT License.' },
    { title: 'Fonts', message: 'Fredoka and Nunito. SIL Open Font License 1.1.' },
    { title: 'Handwriting recognition', message: 'ML Kit Digital Ink Recognition by Google.' },
    {
      title: 'Words that sound alike',
      message: 'The CMU Pronouncing Dictionary by Carnegie Mellon University. BSD-style license.',
    },
    {
      title: 'Handwriting data',
      message: [
        'Letter shapes are checked with statistics from rescaled parts of these collections:',
        'UJI Pen Characters v2 by F. Prat, M. J. Castro, D. Llorens, A. Marzal and J. M. Vilar. CC BY 4.0.',
        'Pen-Based Recognition of Handwritten Digits by E. Alpaydin and F. Alimoglu. CC BY 4.0.',
        'Omniglot by B. Lake, R. Salakhutdinov and J. Tenenbaum. MIT License.',
        'The Quick, Draw! Dataset by Google. CC BY 4.0.',
      ].join('\n\n'),
    },
  ],
} as const;
