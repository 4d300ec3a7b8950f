import { entries, setItemAsync } from '../../../dev/jest/keychain';
import { secureStorage } from '../secureStorage';

const LONG = JSON.stringify({ token: 'x'.repeat(3000), name: '陶器🫖'.repeat(700) });

beforeEach(() => entries.clear());

test('keeps a value far over the Keychain’s limit', async () => {
  await secureStorage.setItem('session', LONG);
  expect(await secureStorage.getItem('session')).toBe(LONG);
});

test('a write that is cut off leaves the old value whole', async () => {
  await secureStorage.setItem('session', LONG);
  setItemAsync.mockRejectedValueOnce(new Error('killed'));
  await expect(secureStorage.setItem('session', 'y'.repeat(2000))).rejects.toThrow('killed');
  expect(await secureStorage.getItem('session')).toBe(LONG);
});

test('a read during a write sees one whole value', async () => {
  await secureStorage.setItem('session', LONG);
  const [, read] = await Promise.all([
    secureStorage.setItem('session', 'short'),
    secureStorage.getItem('session'),
  ]);
  expect(read).toBe('short');
});

test('removing a value leaves no part of it or of earlier ones', async () => {
  await secureStorage.setItem('session', LONG);
  await secureStorage.setItem('session', 'short');
  await secureStorage.removeItem('session');
  expect([...entries]).toEqual([]);
  expect(await secureStorage.getItem('session')).toBeNull();
});
