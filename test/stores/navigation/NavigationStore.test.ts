import {
  advanceTime,
  answerGate,
  failMethod,
  getRouteNames,
  launchStores,
} from '../../support/stores/launchStores';

async function openGate(destination = 'ParentsCorner') {
  const app = await launchStores();
  app.stores.navigation.openGatedScreen(destination);
  return { ...app, gate: app.stores.navigation.currentRoute.gate };
}

async function openParentsCorner() {
  const app = await openGate('ParentsCorner');
  answerGate(app.stores);
  return app;
}

test('replaces the gate with its destination after a correct answer', async () => {
  const { stores } = await openGate('Purchase');

  answerGate(stores);

  expect(getRouteNames(stores)).toEqual(['Home', 'Purchase']);
});

test('closes the gate after an incorrect answer', async () => {
  const { stores } = await openGate();

  answerGate(stores, { isCorrect: false });

  expect(getRouteNames(stores)).toEqual(['Home']);
});

test('keeps the gate open when an empty answer is submitted', async () => {
  const { stores, gate } = await openGate();

  gate.submitAnswer();

  expect(getRouteNames(stores)).toEqual(['Home', 'Gate']);
});

test('does not accept a correct answer twice', async () => {
  const { stores, gate } = await openParentsCorner();
  stores.navigation.goBack();

  gate.submitAnswer();

  expect(getRouteNames(stores)).toEqual(['Home']);
});

test('does not open an adult screen from a child screen', async () => {
  const { stores } = await launchStores();

  stores.navigation.openAdultScreen({ name: 'Settings' });

  expect(getRouteNames(stores)).toEqual(['Home']);
});

test('opens one adult screen for two taps', async () => {
  const { stores } = await openParentsCorner();

  stores.navigation.openAdultScreen({ name: 'Settings' });
  stores.navigation.openAdultScreen({ name: 'Settings' });

  expect(getRouteNames(stores)).toEqual(['Home', 'ParentsCorner', 'Settings']);
});

test('opens no link from Parents Corner without a new correct answer', async () => {
  const { stores, services } = await openParentsCorner();

  stores.externalLinks.requestPrivacyPolicy();
  answerGate(stores, { isCorrect: false });

  expect(services.linkOpener.openedLinks).toEqual([]);
});

test('reports a link that the device cannot open', async () => {
  const { stores, services } = await openParentsCorner();
  failMethod(services.linkOpener, 'openSystemSettings');

  stores.externalLinks.requestSystemSettings();
  answerGate(stores);
  await advanceTime(0);

  expect(stores.externalLinks.failedLinkName).toBe('systemSettings');
});

test('ignores the grown-up icon when a tile was tapped at the same time', async () => {
  const { stores } = await launchStores();

  stores.playFlow.openCollection(stores.catalog.getCollection('alphabet'));
  stores.navigation.openGatedScreen('ParentsCorner');

  expect(getRouteNames(stores)).toEqual(['Home', 'Category']);
});
