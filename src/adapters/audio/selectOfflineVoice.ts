import { type Voice, VoiceQuality } from 'expo-speech';

const PREFERRED_LANGUAGE = 'en-US';

/**
 * A network voice would send custom words, such as family names, to a server. The expo-speech
 * patch omits the voices that Android flags as such; Google's also have this identifier suffix.
 */
const NETWORK_VOICE_SUFFIX = '-network';

/** Returns an offline English voice: US English first, then enhanced quality, then by identifier. */
export function selectOfflineVoice(voices: readonly Voice[]): Voice | undefined {
  return voices
    .filter(({ language }) => language.split('-')[0] === 'en')
    .filter(({ identifier }) => !identifier.endsWith(NETWORK_VOICE_SUFFIX))
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        first.identifier.localeCompare(second.identifier),
    )[0];
}

function getPriority({ language, quality }: Voice): number {
  return (language === PREFERRED_LANGUAGE ? 2 : 0) + (quality === VoiceQuality.Enhanced ? 1 : 0);
}
