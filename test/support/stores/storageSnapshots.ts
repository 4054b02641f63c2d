import { createFakeServices } from '../../../dev/fakes/createFakeServices';

/** `records` holds `[key, rawValue]` pairs. */
export function createServicesWithRecords(records) {
  const services = createFakeServices();
  for (const [key, rawValue] of records) services.storage.setString(key, rawValue);
  return services;
}

export function failRemovals(storage) {
  return jest.spyOn(storage, 'removeKey').mockImplementation(() => {
    throw new Error('removeKey failed');
  });
}

/** Runs `operation` and returns the contents of `storage` after each of its writes and removals. */
export function recordSnapshots(storage, operation) {
  const snapshots = [];
  for (const methodName of ['setString', 'removeKey']) {
    const originalMethod = storage[methodName].bind(storage);
    jest.spyOn(storage, methodName).mockImplementation((...parameters) => {
      originalMethod(...parameters);
      snapshots.push([...storage.records]);
    });
  }
  operation();
  return snapshots;
}
