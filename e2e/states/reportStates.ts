import { parentsCornerStrings } from '../../src/content/strings/parentsCornerStrings';
import { reportStrings } from '../../src/content/strings/reportStrings';
import { buildWritingSample } from '../../test/support/parents/buildWritingSample';
import { playedDevice } from '../../test/support/parents/playedDevice';
import type { AppState } from '../support/appState';
import { createAdultStates, parentsCornerSteps } from '../support/createAdultStates';

const { samples, writingTitle } = reportStrings;

const allTopicsSteps = [...parentsCornerSteps, parentsCornerStrings.showAll];

export const reportStates: AppState[] = createAdultStates(allTopicsSteps, [
  {
    name: 'collection-report-letters',
    options: playedDevice,
    steps: [/^Alphabet/],
    expectedText: writingTitle,
  },
  {
    name: 'collection-report-words',
    options: playedDevice,
    steps: [/^Animals/],
    expectedText: writingTitle,
  },
  {
    name: 'collection-report-list',
    options: playedDevice,
    steps: [/^Family/],
    expectedText: writingTitle,
  },
  {
    name: 'collection-report-unplayed',
    options: playedDevice,
    steps: [/^Wednesday/],
    expectedText: reportStrings.noWriting,
  },
  {
    name: 'collection-report-locked',
    steps: [/^Colors/],
    expectedText: reportStrings.lockedCollection,
  },
  {
    name: 'level-report',
    options: playedDevice,
    steps: [/^Animals/, /^dog/],
    expectedText: samples.latest.title,
  },
  {
    name: 'level-report-replaying',
    options: playedDevice,
    steps: [/^Animals/, /^dog/, samples.first.replayLabel],
    expectedText: samples.first.title,
    isTransient: true,
  },
  {
    name: 'level-report-long-word',
    options: playedDevice,
    steps: [/^Family/, /^hippopotamus/],
    expectedText: samples.first.title,
  },
  {
    name: 'level-report-one-sample',
    options: {
      progress: { 'alphabet-b': { speakOutcome: 'skipped' } },
      writingSamples: { 'alphabet-b': { first: buildWritingSample('B') } },
    },
    steps: [/^Alphabet/, /^Letter B/],
    expectedText: samples.latest.placeholder.message,
  },
  {
    name: 'level-report-skipped',
    options: playedDevice,
    steps: [/^Numbers/, /^Number 3/],
    expectedText: samples.first.placeholder.message,
  },
  {
    name: 'level-report-unplayed',
    steps: [/^Alphabet/, /^Letter A/],
    expectedText: reportStrings.notPlayed,
  },
  {
    name: 'level-report-locked',
    steps: [/^Colors/, /^red/],
    expectedText: reportStrings.lockedLevel,
  },
]);
