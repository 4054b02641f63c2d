import type { Level } from '../../domain/levels/level';
import type { CollectionStore } from '../CollectionStore';
import type { LevelCompleteStore } from '../levelPlay/LevelCompleteStore';
import type { LevelPlayStore } from '../levelPlay/LevelPlayStore';

import type { GateStore } from './GateStore';

type ChildRoute =
  | { readonly name: 'Setup' }
  | { readonly name: 'Home' }
  | { readonly name: 'ListPicker' }
  | { readonly name: 'Category'; readonly collection: CollectionStore }
  | { readonly name: 'LevelPlay'; readonly levelPlay: LevelPlayStore }
  | { readonly name: 'LevelComplete'; readonly levelComplete: LevelCompleteStore }
  | { readonly name: 'Error' };

interface GateRoute {
  readonly name: 'Gate';
  readonly gate: GateStore;
  /** Spoken as the gate opens. The question itself has no audio. */
  readonly announcement: readonly string[];
}

/** Each opening of these routes needs its own gate answer. */
type GatedRoute = { readonly name: 'ParentsCorner' } | { readonly name: 'Purchase' };

/** These routes open without a new gate answer, but only from another adult screen. */
export type AdultSubroute =
  | { readonly name: 'Settings' }
  | { readonly name: 'MicrophoneSetup' }
  | { readonly name: 'About' }
  | { readonly name: 'WordLists' }
  | { readonly name: 'WordListEditor'; readonly listId: string | null }
  | { readonly name: 'CollectionReport'; readonly collection: CollectionStore }
  | { readonly name: 'LevelReport'; readonly level: Level }
  | { readonly name: 'Worksheet'; readonly collection: CollectionStore };

export type Route = ChildRoute | GateRoute | GatedRoute | AdultSubroute;

export type Audience = 'child' | 'gate' | 'adult';

export const routeAudiences: Readonly<Record<Route['name'], Audience>> = {
  Setup: 'child',
  Home: 'child',
  ListPicker: 'child',
  Category: 'child',
  LevelPlay: 'child',
  LevelComplete: 'child',
  Error: 'child',
  Gate: 'gate',
  ParentsCorner: 'adult',
  Purchase: 'adult',
  Settings: 'adult',
  MicrophoneSetup: 'adult',
  About: 'adult',
  WordLists: 'adult',
  WordListEditor: 'adult',
  CollectionReport: 'adult',
  LevelReport: 'adult',
  Worksheet: 'adult',
};
