import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { spokenStrings } from '../../src/content/strings/spokenStrings';
import { findLevel } from '../support/domainBuilders';
import {
  advanceTime,
  failMethod,
  launchStores,
  stallMethod,
  waitUntilSilent,
} from '../support/stores/launchStores';
import { startLevel } from '../support/stores/playLevel';

test('drops the rest of an instruction when its screen is left', async () => {
  const { stores, services } = await startLevel({ word: 'B' });

  stores.navigation.goBack();
  await waitUntilSilent(stores);

  expect(services.speechSynthesizer.spokenTexts).not.toContain('is for ball');
});

test('speaks the name of a tapped tile before the next instruction', async () => {
  const { stores, services } = await launchStores();

  stores.playFlow.openCollection(stores.catalog.getCollection('alphabet'));
  await waitUntilSilent(stores);

  expect(services.speechSynthesizer.spokenTexts.slice(-2)).toEqual([
    'Alphabet',
    spokenStrings.pickLevel,
  ]);
});

test('speaks at the rate in the settings', async () => {
  const { services } = await startLevel({ settings: { speechRate: 'slow' } });

  expect(services.speechSynthesizer.utterances.at(-1).rate).toBe('slow');
});

describe.each([
  ['rejects', failMethod],
  ['never settles', stallMethod],
])('when the engine %s', (_, breakMethod) => {
  test('lets the child continue past Listen', async () => {
    const { stores, services } = await launchStores();
    breakMethod(services.speechSynthesizer, 'speakText');

    stores.playFlow.openLevel(findLevel('A'));
    await advanceTime(4000);

    expect(stores.navigation.currentRoute.levelPlay.listen.hasHeardWord).toBe(true);
  });

  test('reports that there is no offline voice', async () => {
    const services = createFakeServices();
    breakMethod(services.speechSynthesizer, 'hasOfflineVoice');
    const { stores } = await launchStores(services);

    await advanceTime(4000);

    expect(stores.voice.hasOfflineVoice).toBe(false);
  });
});
