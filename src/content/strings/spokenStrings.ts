import { getSpokenWord } from '../../domain/levels/getSpokenWord';
import type { Level } from '../../domain/levels/level';
import type { WritingTarget } from '../../domain/writing/getWritingTarget';
import type { WriteHint } from '../../domain/writing/writeHelp';

// A letter is always an utterance of its own, so that a voice reads "A" as a letter name.

export const spokenStrings = {
  welcome: 'Hello! I’m Pip. I’m getting your crayons ready.',
  connectToStart: 'Connect to the internet once to get started.',
  downloadFailed: 'The crayons didn’t arrive. Tap the button to try again.',
  downloadingAgain: 'One moment. I’m getting your crayons ready.',
  askToConnect: 'Ask a grown-up to connect to the internet.',
  askGrownUp: 'Ask a grown-up.',
  home: 'Let’s play! Tap the big button, or pick a picture.',
  myWords: 'My Words',
  pickList: 'Which words shall we play?',
  pickLevel: 'Pick one to play!',
  tapArrow: 'Tap the arrow.',
  tapMicrophone: 'Your turn! Tap the microphone and say',
  listenAgain: 'Listen again.',
  oneMoreTime: 'One more time.',
  moveOnToWrite: 'Now let’s write it!',
  tapArrowWhenDone: 'Tap the arrow when this one is done.',
  tapCheckWhenDone: 'Tap the green check when you’re done.',
  tryAgain: 'Let’s try again.',
  recognizerError: 'Oops, I blinked! Tap the check again.',
  skipOffer: 'Or tap the yellow button to move on.',
  collectionComplete: 'You finished them all!',
  playNext: 'Tap the arrow to keep playing.',
  renderError: 'Oops, I dropped my crayons! Tap the house to go home.',
  speechRateSample: 'Hello! This is how fast I talk.',
} as const;

const speakPraises = [
  'You said it!',
  'Great talking!',
  'That’s it!',
  'Well said!',
  'Yes!',
] as const;

const levelPraises = [
  'You did it!',
  'Wonderful work!',
  'Hooray!',
  'You worked so hard!',
  'Way to go!',
  'Super job!',
] as const;

export function getSpeakPraise(runIndex: number): string {
  return speakPraises[runIndex % speakPraises.length] ?? speakPraises[0];
}

export function getLevelPraise(runIndex: number): string {
  return levelPraises[runIndex % levelPraises.length] ?? levelPraises[0];
}

export function getLevelIntroduction(level: Level): string[] {
  const spokenWord = getSpokenWord(level);
  if (level.keyword === null) return [spokenWord];

  const isInitial = level.keyword.startsWith(level.word.toLowerCase());
  return [spokenWord, spokenWord, `${isInitial ? 'is for' : 'is in'} ${level.keyword}`];
}

export function getWriteInstruction(level: Level, target: WritingTarget): string[] {
  const spokenWord = getSpokenWord(level);
  if (level.kind === 'letter') return ['Use your finger to write the letter', spokenWord];
  if (level.kind === 'number') return ['Use your finger to write the number', spokenWord];
  return target.mode === 'firstLetter'
    ? [spokenWord, 'starts with', target.text, 'Write it with your finger.']
    : ['Use your finger to write', spokenWord];
}

export function getSpokenWriteHint(hint: WriteHint, character: string): string[] {
  switch (hint) {
    case 'missingGlyphs':
      return /\d/.test(character)
        ? ['A number is missing. Now write', character]
        : ['Some letters are missing. Now write', character];
    case 'incomplete':
      return ['This one isn’t finished yet. Write every part of', character];
    case 'mirrored':
      return [character, 'faces the other way. Watch it turn around!'];
    case 'scribble':
      return ['Nice and slow. Follow my hand along the line.'];
    case 'mismatched':
      return ['Watch how I write', character];
  }
}
