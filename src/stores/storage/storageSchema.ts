import * as z from 'zod/mini';

import { MODEL_LANGUAGE, type ModelStatus } from '../../domain/handwritingModel/modelStatus';
import { MAX_STAR_COUNT, type Progress } from '../../domain/progress/progress';
import type { WritingSample } from '../../domain/progress/writingSample';
import type { Entitlement } from '../../domain/purchase/entitlement';
import type { Settings } from '../../domain/settings/settings';
import type { CustomList } from '../../domain/wordLists/customList';

/** Prefixes every key, so this release never reads or overwrites a newer release's records. */
export const SCHEMA_VERSION = 1;

/** The id of a record type that has only one record. */
export const SINGLETON_ID = 'current';

export interface StoredRecords {
  readonly settings: Settings;
  readonly entitlement: Entitlement;
  readonly modelStatus: ModelStatus;
  /** Keyed by level id, as are both samples. */
  readonly progress: Progress;
  readonly firstSample: WritingSample;
  readonly latestSample: WritingSample;
  /** Keyed by list id. It holds the list's words, so that one write saves a whole list. */
  readonly wordList: CustomList;
  /** Keyed by list id: the ids of words whose records are about to be removed. */
  readonly pendingDeletion: readonly string[];
}

export type RecordType = keyof StoredRecords;

const count = z.int().check(z.nonnegative());
const datetime = z.iso.datetime();

const writingSample = z.object({
  writtenAt: datetime,
  ink: z.array(z.array(z.tuple([z.number(), z.number(), z.number()]))),
});

const customWord = z.object({
  id: z.string(),
  listId: z.string(),
  text: z.string().check(z.regex(/^[A-Za-z]+( [A-Za-z]+)*$/)),
  spokenAs: z.nullable(z.string()),
  order: count,
});

const customWords = z.array(customWord).check(
  z.minLength(1),
  z.refine((words) => words.every((word, index) => word.order === index)),
);

type RecordSchemas = { readonly [Type in RecordType]: z.ZodMiniType<StoredRecords[Type]> };

export const recordSchemas: RecordSchemas = {
  settings: z.object({
    writingMode: z.enum(['firstLetter', 'wholeWord']),
    speechRate: z.enum(['slow', 'normal']),
    micPermission: z.enum(['unknown', 'granted', 'denied']),
    letterCase: z.enum(['automatic', 'upper', 'lower']),
    isWriteFromMemoryEnabled: z.boolean(),
    isLeftHanded: z.boolean(),
    isSpeakingEnabled: z.boolean(),
  }),
  entitlement: z.object({
    fullUnlock: z.boolean(),
    verifiedAt: z.nullable(datetime),
    state: z.enum(['none', 'pending', 'owned']),
    transactionOpenedAt: z.nullable(datetime),
  }),
  modelStatus: z.object({
    handwritingModel: z.enum(['missing', 'downloading', 'ready', 'failed']),
    language: z.literal(MODEL_LANGUAGE),
    bytesDone: count,
    bytesTotal: count,
  }),
  progress: z.object({
    levelId: z.string(),
    stars: count.check(z.maximum(MAX_STAR_COUNT)),
    completedAt: z.nullable(datetime),
    speakOutcome: z.enum(['matched', 'fallback', 'skipped']),
    speakAttempts: count,
    writeOutcome: z.enum(['matched', 'skipped']),
    writeAttempts: count,
    mirroredCharacters: z.array(z.string()),
  }),
  firstSample: writingSample,
  latestSample: writingSample,
  wordList: z.object({
    id: z.string(),
    name: z.string().check(z.minLength(1)),
    createdAt: datetime,
    updatedAt: datetime,
    words: customWords,
  }),
  pendingDeletion: z.array(z.string()),
};
