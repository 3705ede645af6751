import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is readable on a locked phone, and is not copied to another phone', async () => {
  await secureStorage.setItem('accounts', '[]');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accounts', '[]', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a read returns the item of its key', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  expect(await secureStorage.getItem('accounts')).toBe('value of accounts');
});

test('a failed read rejects, unlike the read of a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStorage.getItem('lockEnabled')).rejects.toThrow('not allowed');
});

test('removing a key deletes its item', async () => {
  await secureStorage.removeItem('accounts');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('accounts', expect.anything());
});
