import assert from 'node:assert';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { Stores } from '../../../src/stores/createStores';

const FREE_LEVEL_ID = /^alphabet-[a-p]$/;

/** No locked level is played. It trusts the store account, not the app's entitlement. */
export class LockInvariant {
  private hasPaid = false;

  checkState({ navigation }: Stores, { billing }: FakeServices): void {
    this.hasPaid ||= billing.ownership === 'purchased';
    const route = navigation.currentRoute;
    if (this.hasPaid || route?.name !== 'LevelPlay') return;

    const { id, kind } = route.levelPlay.level;
    assert(kind === 'custom' || FREE_LEVEL_ID.test(id), `The locked level ${id} is being played`);
  }
}
