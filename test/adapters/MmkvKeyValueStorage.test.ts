import { createMMKV } from 'react-native-mmkv';

import { MmkvKeyValueStorage } from '../../src/adapters/MmkvKeyValueStorage';

// Under Jest the library's createMMKV returns its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

let storage;

beforeEach(() => {
  storage = new MmkvKeyValueStorage();
});

test('opens the file of earlier releases with corruption recovery', () => {
  expect(createMMKV).toHaveBeenLastCalledWith({ id: 'app', recoveryStrategy: 'recover-on-error' });
});

test('reads a value that it wrote', () => {
  storage.setString('settings', '{}');

  expect(storage.getString('settings')).toBe('{}');
});

test('lists only the keys that were not removed', () => {
  storage.setString('settings', '{}');
  storage.setString('entitlement', '{}');

  storage.removeKey('settings');

  expect(storage.getAllKeys()).toEqual(['entitlement']);
});

test('throws when MMKV refuses a write', () => {
  expect(() => storage.setString('', '{}')).toThrow('empty key');
});
