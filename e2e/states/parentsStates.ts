import { aboutStrings } from '../../src/content/strings/aboutStrings';
import { childStrings } from '../../src/content/strings/childStrings';
import { gateStrings } from '../../src/content/strings/gateStrings';
import { microphoneStrings } from '../../src/content/strings/microphoneStrings';
import { parentsCornerStrings } from '../../src/content/strings/parentsCornerStrings';
import { purchaseStrings } from '../../src/content/strings/purchaseStrings';
import { settingsStrings } from '../../src/content/strings/settingsStrings';
import { playedDevice } from '../../test/support/parents/playedDevice';
import type { AppState } from '../support/appState';
import { createAdultStates, parentsCornerSteps, type Step } from '../support/createAdultStates';
import { updateDevice } from '../support/device';
import { passGate } from '../support/passGate';
import { getButton } from '../support/tap';

const { restore, results, speechNotes } = purchaseStrings;
const { setup, statuses } = microphoneStrings;
const buy = /^Buy for/;

const waitForPrice: Step = (page) => getButton(page, buy).waitFor();

const failLinks: Step = (page) =>
  page.evaluate(() => {
    const { linkOpener } = window.preview.services;
    linkOpener.openPrivacyPolicy = () => Promise.reject(new Error('No browser'));
    linkOpener.openSystemSettings = () => Promise.reject(new Error('No settings activity'));
  });

const stallSpeechPackDownload: Step = (page) =>
  page.evaluate(() => {
    window.preview.services.speechListener.downloadSpeechPack = () => Promise.resolve();
  });

const failPermissionPrompt: Step = (page) =>
  page.evaluate(() => {
    const { speechListener } = window.preview.services;
    speechListener.requestPermission = () => Promise.reject(new Error('No activity'));
  });

const gateStates = createAdultStates(
  [childStrings.grownUps],
  [
    { name: 'gate', expectedText: gateStrings.prompt },
    { name: 'gate-answered', steps: ['2', '8'], expectedText: '28' },
  ],
);

const parentsCornerStates = createAdultStates(parentsCornerSteps, [
  { name: 'parents-corner-empty', expectedText: parentsCornerStrings.practice.emptyTitle },
  { name: 'parents-corner-played', options: playedDevice, expectedText: /levels done/ },
  {
    name: 'parents-corner-all-topics',
    options: playedDevice,
    steps: [parentsCornerStrings.showAll],
    expectedText: /^Wednesday/,
  },
  {
    name: 'parents-corner-unsaved',
    options: { shouldFailWrites: true },
    expectedText: parentsCornerStrings.failedWrites.title,
  },
  {
    name: 'parents-corner-restoring',
    options: { storeAvailability: 'stalled' },
    steps: [restore],
    expectedText: purchaseStrings.restoring,
    isTransient: true,
  },
  {
    name: 'parents-corner-restored',
    options: { storeOwnership: 'purchased' },
    steps: [restore],
    expectedText: results.restored.title,
  },
]);

const purchaseStates = createAdultStates(
  [/^Animals/, passGate],
  [
    {
      name: 'purchase-loading',
      options: { storeAvailability: 'stalled' },
      expectedText: purchaseStrings.loading,
      isTransient: true,
    },
    { name: 'purchase-ready', expectedText: buy },
    {
      name: 'purchase-no-speech',
      options: { recognitionAvailability: 'unsupported' },
      expectedText: speechNotes.unsupported.title,
    },
    {
      name: 'purchase-no-speech-pack',
      options: { recognitionAvailability: 'speechPackMissing' },
      expectedText: speechNotes.speechPackMissing.title,
    },
    {
      name: 'purchase-buying',
      options: { purchaseOutcome: 'stalled' },
      steps: [buy],
      expectedText: purchaseStrings.buying,
    },
    {
      name: 'purchase-pending',
      options: { purchaseOutcome: 'pending' },
      steps: [buy],
      expectedText: results.pending.title,
    },
    { name: 'purchase-success', steps: [buy], expectedText: purchaseStrings.ownedTitle },
    {
      name: 'purchase-cancelled',
      options: { purchaseOutcome: 'cancelled' },
      steps: [buy],
      expectedText: results.cancelled.title,
    },
    {
      name: 'purchase-unreachable',
      options: { isOnline: false },
      expectedText: results.unreachable.title,
    },
    {
      name: 'purchase-restricted',
      options: { storeAvailability: 'restricted' },
      expectedText: results.restricted.title,
    },
    {
      name: 'purchase-restoring',
      steps: [
        waitForPrice,
        (page) => updateDevice(page, { storeAvailability: 'stalled' }),
        restore,
      ],
      expectedText: purchaseStrings.restoring,
      isTransient: true,
    },
    {
      name: 'purchase-restored',
      steps: [waitForPrice, (page) => updateDevice(page, { storeOwnership: 'purchased' }), restore],
      expectedText: results.restored.title,
    },
    {
      name: 'purchase-nothing-to-restore',
      steps: [waitForPrice, restore],
      expectedText: results.nothingToRestore.title,
    },
  ],
);

const settingsSteps = [...parentsCornerSteps, settingsStrings.title];

const settingsStates = createAdultStates(settingsSteps, [
  { name: 'settings', expectedText: settingsStrings.writingMode.caption },
  {
    name: 'settings-changed',
    options: {
      settings: {
        writingMode: 'firstLetter',
        letterCase: 'lower',
        isWriteFromMemoryEnabled: true,
        isLeftHanded: true,
        speechRate: 'slow',
        isSpeakingEnabled: false,
      },
    },
    expectedText: settingsStrings.speaking.label,
  },
  {
    name: 'settings-no-voice',
    options: { hasOfflineVoice: false },
    expectedText: settingsStrings.missingVoice.title,
  },
  {
    name: 'settings-microphone-not-asked',
    options: { microphonePermission: 'unknown' },
    expectedText: statuses.notAsked.title,
  },
  {
    name: 'settings-microphone-off',
    options: { microphonePermission: 'denied' },
    expectedText: statuses.off.title,
  },
  {
    name: 'settings-speech-pack-missing',
    options: { recognitionAvailability: 'speechPackMissing' },
    expectedText: statuses.speechPackMissing.title,
  },
  {
    name: 'settings-speech-unsupported',
    options: { recognitionAvailability: 'unsupported' },
    expectedText: statuses.unsupported.title,
  },
  {
    name: 'settings-link-failed',
    steps: [failLinks, microphoneStrings.openSystemSettings, passGate],
    expectedText: microphoneStrings.systemSettingsFailed.title,
  },
  {
    name: 'settings-reset-confirmation',
    steps: [settingsStrings.reset.label],
    expectedText: settingsStrings.reset.dialogTitle,
  },
  {
    name: 'settings-reset-done',
    steps: [settingsStrings.reset.label, settingsStrings.reset.confirm],
    expectedText: settingsStrings.reset.done,
    isTransient: true,
  },
]);

const microphoneSetupStates = createAdultStates(settingsSteps, [
  {
    name: 'microphone-setup',
    options: { microphonePermission: 'unknown' },
    steps: [microphoneStrings.setUp],
    expectedText: setup.explanation.title,
  },
  {
    name: 'microphone-setup-denied',
    options: { microphonePermission: 'unknown', promptAnswer: 'denied' },
    steps: [microphoneStrings.setUp, setup.requestPermission],
    expectedText: setup.continueWithoutSpeaking,
  },
  {
    name: 'microphone-setup-unsupported',
    options: { recognitionAvailability: 'speechPackMissing' },
    steps: [
      microphoneStrings.getSpeechPack,
      (page) => updateDevice(page, { recognitionAvailability: 'unsupported' }),
      setup.downloadSpeechPack,
    ],
    expectedText: setup.continueWithoutSpeaking,
  },
  {
    name: 'microphone-setup-failed',
    options: { microphonePermission: 'unknown' },
    steps: [failPermissionPrompt, microphoneStrings.setUp, setup.requestPermission],
    expectedText: setup.requestFailed.title,
  },
  {
    name: 'microphone-setup-speech-pack',
    options: { recognitionAvailability: 'speechPackMissing' },
    steps: [microphoneStrings.getSpeechPack],
    expectedText: setup.downloadSpeechPack,
  },
  {
    name: 'microphone-setup-downloading',
    options: { recognitionAvailability: 'speechPackMissing' },
    steps: [stallSpeechPackDownload, microphoneStrings.getSpeechPack, setup.downloadSpeechPack],
    expectedText: setup.downloadPending,
  },
]);

const aboutStates = createAdultStates(
  [...parentsCornerSteps, aboutStrings.title],
  [
    { name: 'about', expectedText: aboutStrings.headline },
    { name: 'about-credits', expectedText: /^ML Kit/ },
    {
      name: 'about-link-failed',
      steps: [failLinks, aboutStrings.openPolicy, passGate],
      expectedText: aboutStrings.policyFailed.title,
      isTransient: true,
    },
  ],
);

export const parentsStates: AppState[] = [
  ...gateStates,
  ...parentsCornerStates,
  ...purchaseStates,
  ...settingsStates,
  ...microphoneSetupStates,
  ...aboutStates,
];
