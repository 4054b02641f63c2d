import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { CaptureRequest } from '../../src/services/SpeechListener';
import { createStores } from '../../src/stores/createStores';
import type { RootStores } from '../../src/stores/createStores';
import { startStores } from '../../src/stores/startStores';
import { restartServices } from '../support/app/restartServices';

import type { Action } from './action';
import { interceptMethod } from './interceptMethod';
import { AudioInvariants } from './invariants/AudioInvariants';
import { GateInvariant } from './invariants/GateInvariant';
import { LockInvariant } from './invariants/LockInvariant';
import { StarInvariant } from './invariants/StarInvariant';
import { injectFaults } from './serviceFaults';
import type { FaultsByMethodName } from './serviceFaults';

interface AppProcess {
  readonly services: FakeServices;
  readonly stores: RootStores;
  readonly audioInvariants: AudioInvariants;
  /** Every capture so far, so that a result can be sent to one that has ended. */
  readonly captureRequests: CaptureRequest[];
}

/** The real stores on a faulty device. It checks the invariants after every action. */
export class Simulation {
  app: AppProcess;
  readonly actionNames: string[] = [];
  readonly gateInvariant = new GateInvariant();
  readonly starInvariant = new StarInvariant();
  private readonly lockInvariant = new LockInvariant();

  constructor(
    services: FakeServices,
    readonly faults: FaultsByMethodName,
  ) {
    this.app = this.launchApp(services);
  }

  restartApp(): void {
    jest.clearAllTimers();
    this.app = this.launchApp(restartServices(this.app.services));
  }

  async performAction({ name, run }: Action): Promise<void> {
    this.actionNames.push(name);
    // Like a tap handler, this ignores the returned promise, so a rejection is unhandled.
    run();
    await this.advanceTime(0);
  }

  async waitForDuration(durationMs: number): Promise<void> {
    this.actionNames.push(`wait ${durationMs} ms`);
    await this.advanceTime(durationMs);
  }

  private async advanceTime(durationMs: number): Promise<void> {
    await jest.advanceTimersByTimeAsync(durationMs);
    const { audioInvariants, services, stores } = this.app;
    audioInvariants.checkState();
    this.gateInvariant.checkState(stores, services);
    this.lockInvariant.checkState(stores, services);
    this.starInvariant.checkState(services);
  }

  private launchApp(services: FakeServices): AppProcess {
    const captureRequests: CaptureRequest[] = [];
    interceptMethod(services.speechListener, 'captureSpeech', (callMethod, request) => {
      captureRequests.push(request);
      return callMethod();
    });
    const stores = createStores(services);
    const audioInvariants = new AudioInvariants(stores, services);
    injectFaults(services, this.faults);
    startStores(stores, services);
    return { services, stores, audioInvariants, captureRequests };
  }
}
