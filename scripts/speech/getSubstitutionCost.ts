type Manner = 'stop' | 'affricate' | 'fricative' | 'nasal' | 'approximant';
type Place = 'labial' | 'dental' | 'alveolar' | 'palatal' | 'velar' | 'glottal';
type Consonant = readonly [manner: Manner, place: Place, voicing: 'voiced' | 'voiceless'];

/** `height` runs from open (0) to close (1), and `backness` from front (0) to back (1). */
type Vowel = readonly [height: number, backness: number, offglide: 'none' | 'y' | 'w' | 'r'];

const MAX_COST = 1;
const MANNER_COST = 0.6;
const PLACE_COST = 0.4;
const VOICING_COST = 0.3;
const OFFGLIDE_COST = 0.3;

const consonants: Record<string, Consonant> = {
  P: ['stop', 'labial', 'voiceless'],
  B: ['stop', 'labial', 'voiced'],
  T: ['stop', 'alveolar', 'voiceless'],
  D: ['stop', 'alveolar', 'voiced'],
  K: ['stop', 'velar', 'voiceless'],
  G: ['stop', 'velar', 'voiced'],
  CH: ['affricate', 'palatal', 'voiceless'],
  JH: ['affricate', 'palatal', 'voiced'],
  F: ['fricative', 'labial', 'voiceless'],
  V: ['fricative', 'labial', 'voiced'],
  TH: ['fricative', 'dental', 'voiceless'],
  DH: ['fricative', 'dental', 'voiced'],
  S: ['fricative', 'alveolar', 'voiceless'],
  Z: ['fricative', 'alveolar', 'voiced'],
  SH: ['fricative', 'palatal', 'voiceless'],
  ZH: ['fricative', 'palatal', 'voiced'],
  HH: ['fricative', 'glottal', 'voiceless'],
  M: ['nasal', 'labial', 'voiced'],
  N: ['nasal', 'alveolar', 'voiced'],
  NG: ['nasal', 'velar', 'voiced'],
  W: ['approximant', 'labial', 'voiced'],
  L: ['approximant', 'dental', 'voiced'],
  R: ['approximant', 'alveolar', 'voiced'],
  Y: ['approximant', 'palatal', 'voiced'],
};

const vowels: Record<string, Vowel> = {
  IY: [1, 0, 'y'],
  IH: [0.75, 0.15, 'none'],
  EY: [0.6, 0, 'y'],
  EH: [0.4, 0.1, 'none'],
  AE: [0.1, 0.1, 'none'],
  AY: [0, 0.55, 'y'],
  AW: [0, 0.55, 'w'],
  AH: [0.4, 0.6, 'none'],
  ER: [0.5, 0.55, 'r'],
  AA: [0, 0.85, 'none'],
  AO: [0.25, 1, 'none'],
  OY: [0.35, 1, 'y'],
  OW: [0.5, 1, 'w'],
  UH: [0.75, 0.85, 'none'],
  UW: [1, 1, 'w'],
};

function getConsonantCost(
  [manner, place, voicing]: Consonant,
  [otherManner, otherPlace, otherVoicing]: Consonant,
): number {
  return (
    (manner === otherManner ? 0 : MANNER_COST) +
    (place === otherPlace ? 0 : PLACE_COST) +
    (voicing === otherVoicing ? 0 : VOICING_COST)
  );
}

function getVowelCost(
  [height, backness, offglide]: Vowel,
  [otherHeight, otherBackness, otherOffglide]: Vowel,
): number {
  const positionCost = Math.hypot(height - otherHeight, backness - otherBackness);
  return positionCost + (offglide === otherOffglide ? 0 : OFFGLIDE_COST);
}

/** Compares the articulation of two ARPAbet phonemes: 0 if equal, up to 1 if unrelated. */
export function getSubstitutionCost(phoneme: string, otherPhoneme: string): number {
  const [consonant, otherConsonant] = [consonants[phoneme], consonants[otherPhoneme]];
  if (consonant && otherConsonant) {
    return Math.min(getConsonantCost(consonant, otherConsonant), MAX_COST);
  }
  const [vowel, otherVowel] = [vowels[phoneme], vowels[otherPhoneme]];
  return vowel && otherVowel ? Math.min(getVowelCost(vowel, otherVowel), MAX_COST) : MAX_COST;
}
