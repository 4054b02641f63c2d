import { builtInLevels } from '../levels';

const levelCount = builtInLevels.length;

export const purchaseStrings = {
  buyFullVersion: 'Buy Full Version',
  fullVersionSummary: `All ${levelCount} levels, one payment`,
  title: `Unlock all ${levelCount} levels`,
  description: 'Every letter, number and word, forever.',
  benefits: ['One payment, no subscription', 'No ads and no account', 'Works without the internet'],
  formatBuy: (displayPrice: string): string => `Buy for ${displayPrice}`,
  loading: 'Getting the price…',
  buying: 'Waiting for the store…',
  ownedTitle: 'Everything is unlocked!',
  ownedDescription: `Thank you. All ${levelCount} levels are yours to keep.`,
  startPlaying: 'Start playing',
  restore: 'Restore Purchase',
  restoring: 'Restoring…',
  results: {
    unreachable: {
      title: 'Could not reach the store, try later',
      message: 'Check that this device is online.',
    },
    restricted: {
      title: 'Purchases are turned off',
      message: 'Allow in-app purchases in this device’s parental controls, then try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Everything unlocks by itself once the payment is approved.',
    },
    cancelled: { title: 'Purchase canceled', message: 'You have not been charged.' },
    restored: { title: 'Purchase restored', message: 'Every level is ready to play.' },
    nothingToRestore: {
      title: 'No purchase found',
      message: 'Check that this device uses the store account that paid.',
    },
  },
  speechNotes: {
    unsupported: {
      title: 'No speaking step on this device',
      message: 'It cannot recognize speech offline. Listening and writing work in every level.',
    },
    speechPackMissing: {
      title: 'Speaking needs a free download',
      message: 'Get the English speech pack in Settings. Listening and writing already work.',
    },
  },
} as const;
