export type MicrophonePermission = 'unknown' | 'granted' | 'denied';

/** Whether English speech can be recognized without a server. */
export type RecognitionAvailability = 'available' | 'speechPackMissing' | 'unsupported';

export type MicrophoneStatus = 'notAsked' | 'on' | 'off' | 'speechPackMissing' | 'unsupported';

/** Returns the first obstacle to listening that an adult would have to remove, or `on`. */
export function getMicrophoneStatus(
  permission: MicrophonePermission,
  availability: RecognitionAvailability,
): MicrophoneStatus {
  if (availability === 'unsupported') return 'unsupported';
  if (permission === 'unknown') return 'notAsked';
  if (permission === 'denied') return 'off';
  return availability === 'available' ? 'on' : 'speechPackMissing';
}
