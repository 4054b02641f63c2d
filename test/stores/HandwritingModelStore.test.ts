import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DOWNLOAD_DURATION_MS } from '../../dev/fakes/FakeInkRecognizer';
import { waitForDelay } from '../../dev/fakes/waitForDelay';
import { spokenStrings } from '../../src/content/strings/spokenStrings';
import {
  advanceTime,
  getRouteNames,
  launchStores,
  stallMethod,
} from '../support/stores/launchStores';
import { finishListenStage, startLevel } from '../support/stores/playLevel';

function createFreshDevice({ isOnline = true, downloadOutcome = 'succeeded' } = {}) {
  const services = createFakeServices();
  services.inkRecognizer.modelStatus = 'missing';
  services.inkRecognizer.downloadOutcome = downloadOutcome;
  services.connectivity.isConnected = isOnline;
  return services;
}

describe('Setup', () => {
  test('leads to Home when the download succeeds', async () => {
    const { stores } = await launchStores(createFreshDevice());

    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(getRouteNames(stores)).toEqual(['Home']);
  });

  test('waits for Retry when the connection returns', async () => {
    const { services } = await launchStores(createFreshDevice({ isOnline: false }));

    services.connectivity.setOnline(true);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(services.inkRecognizer.downloadCount).toBe(0);
  });

  test.each(['failed', 'stalled'])('reports a %s download as failed', async (downloadOutcome) => {
    const { stores } = await launchStores(createFreshDevice({ downloadOutcome }));

    await advanceTime(90_000);

    expect(stores.handwritingModel.downloadState).toBe('failed');
  });

  test('reports a connection that is lost during the download', async () => {
    const { stores, services } = await launchStores(
      createFreshDevice({ downloadOutcome: 'stalled' }),
    );

    services.connectivity.setOnline(false);

    expect(stores.handwritingModel.downloadState).toBe('offline');
  });

  test('keeps one download in flight', async () => {
    const { stores, services } = await launchStores(createFreshDevice());

    await stores.handwritingModel.downloadModel();

    expect(services.inkRecognizer.downloadCount).toBe(1);
  });

  test('accepts a success that arrives after the timeout', async () => {
    const services = createFreshDevice();
    jest
      .spyOn(services.inkRecognizer, 'downloadModel')
      .mockImplementation(() => waitForDelay(200_000));
    const { stores } = await launchStores(services);

    await advanceTime(200_000);

    expect(getRouteNames(stores)).toEqual(['Home']);
  });

  test('succeeds on Retry after a stalled download', async () => {
    const { stores, services } = await launchStores(
      createFreshDevice({ downloadOutcome: 'stalled' }),
    );
    await advanceTime(90_000);
    services.inkRecognizer.downloadOutcome = 'succeeded';

    void stores.handwritingModel.downloadModel();
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(getRouteNames(stores)).toEqual(['Home']);
  });

  test('downloads again after the process was killed during a download', async () => {
    const { services } = await launchStores(createFreshDevice({ downloadOutcome: 'stalled' }));
    services.inkRecognizer.downloadOutcome = 'succeeded';

    const { stores } = await launchStores(services);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(getRouteNames(stores)).toEqual(['Home']);
  });
});

describe('launch', () => {
  test('opens Setup when the stored status is ready but the model is gone', async () => {
    const { services } = await launchStores();
    services.inkRecognizer.modelStatus = 'missing';

    const { stores } = await launchStores(services);

    expect(getRouteNames(stores)).toEqual(['Setup']);
  });

  test('uses the stored status when the platform does not answer', async () => {
    const { services } = await launchStores();
    stallMethod(services.inkRecognizer, 'getModelStatus');

    const { stores } = await launchStores(services);
    await advanceTime(3000);

    expect(getRouteNames(stores)).toEqual(['Home']);
  });
});

describe('a model that was deleted between levels', () => {
  async function reachWriteOffline() {
    const app = await startLevel({ permission: 'denied' });
    app.services.inkRecognizer.modelStatus = 'missing';
    app.services.connectivity.setOnline(false);
    await finishListenStage(app.stores);
    return app;
  }

  test('makes Write ask for a connection', async () => {
    const { services } = await reachWriteOffline();

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toBe(
      'Ask a grown-up to connect to the internet.',
    );
  });

  test('makes Write offer Retry when its download fails on a good connection', async () => {
    const { services } = await reachWriteOffline();
    services.inkRecognizer.downloadOutcome = 'failed';

    services.connectivity.setOnline(true);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toBe(spokenStrings.downloadFailed);
  });

  test('is downloaded when the connection returns', async () => {
    const { services, levelPlay } = await reachWriteOffline();

    services.connectivity.setOnline(true);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(levelPlay.isWaitingForModel).toBe(false);
  });
});
