import type { DeviceState } from '../fakes/deviceState';

/** A menu that sets one property of `DeviceState`. `options` maps each label to its value. */
export type DeviceField = {
  [Key in keyof DeviceState]: {
    readonly key: Key;
    readonly label: string;
    readonly options: Readonly<Record<string, DeviceState[Key]>>;
    /** On a phone, the value changes only while the app is in the background. */
    readonly isSystemSetting?: true;
  };
}[keyof DeviceState];

export const deviceFields: readonly DeviceField[] = [
  { key: 'isOnline', label: 'Connection', options: { Online: true, Offline: false } },
  {
    key: 'modelStatus',
    label: 'Handwriting model',
    options: { 'On the device': 'ready', 'Not on the device': 'missing' },
    isSystemSetting: true,
  },
  {
    key: 'downloadOutcome',
    label: 'Model download',
    options: { Succeeds: 'succeeded', Fails: 'failed', Stalls: 'stalled' },
  },
  {
    key: 'microphonePermission',
    label: 'Microphone permission',
    options: { 'Not asked yet': 'unknown', Granted: 'granted', Denied: 'denied' },
    isSystemSetting: true,
  },
  {
    key: 'promptAnswer',
    label: 'Permission prompt',
    options: { 'Adult allows': 'granted', 'Adult refuses': 'denied' },
  },
  {
    key: 'recognitionAvailability',
    label: 'Speech recognition',
    options: {
      Available: 'available',
      'Speech pack missing': 'speechPackMissing',
      Unsupported: 'unsupported',
    },
    isSystemSetting: true,
  },
  {
    key: 'hasOfflineVoice',
    label: 'Offline voice',
    options: { Installed: true, Missing: false },
    isSystemSetting: true,
  },
  { key: 'shouldFailWrites', label: 'Storage writes', options: { Succeed: false, Fail: true } },
];

export const storeFields: readonly DeviceField[] = [
  {
    key: 'storeAvailability',
    label: 'Store',
    options: {
      Responds: 'available',
      'Never responds': 'stalled',
      Unreachable: 'unreachable',
      'Purchases restricted': 'restricted',
    },
  },
  {
    key: 'purchaseOutcome',
    label: 'Payment sheet',
    options: {
      Succeeds: 'purchased',
      'Waits for approval': 'pending',
      'Is canceled': 'cancelled',
      'Stays open': 'stalled',
      Fails: 'unreachable',
      'Is restricted': 'restricted',
    },
  },
  {
    key: 'storeOwnership',
    label: 'Store account holds',
    options: { Nothing: 'none', 'A pending purchase': 'pending', 'The full version': 'purchased' },
    isSystemSetting: true,
  },
];
