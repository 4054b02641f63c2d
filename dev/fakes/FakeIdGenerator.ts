import type { IdGenerator } from '../../src/services/IdGenerator';

/** Returns sequential ids in UUID format, so that a test run is reproducible. */
export class FakeIdGenerator implements IdGenerator {
  private idCount = 0;

  createUuid(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}
