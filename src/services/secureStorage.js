// The Keychain or Keystore, for values of any length.
import * as SecureStore from 'expo-secure-store';
import { oneAtATime } from '../utils/oneAtATime';

// Some iOS releases refuse values over 2 KB. A code point takes at most 4 bytes.
const PARTS = /.{1,500}/gsu;
// Lets a session refresh that starts just before the phone locks finish.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const read = (key) => SecureStore.getItemAsync(key, OPTIONS);
const write = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
const remove = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
const partKeysOf = async (key) => JSON.parse((await read(key)) ?? '[]');

// A read must not fall between the parts of a write.
const queue = oneAtATime();
const inTurn =
  (operation) =>
  (...args) =>
    queue(() => operation(...args));

export const secureStorage = {
  getItem: inTurn(async (key) => {
    const parts = await Promise.all((await partKeysOf(key)).map(read));
    return parts.length > 0 ? parts.join('') : null;
  }),

  // New parts go beside the old ones, so a write that is cut off leaves the old value whole.
  setItem: inTurn(async (key, value) => {
    const oldKeys = await partKeysOf(key);
    const side = oldKeys[0] === `${key}.a0` ? 'b' : 'a';
    const parts = value.match(PARTS);
    const newKeys = parts.map((_, index) => `${key}.${side}${index}`);
    await Promise.all(parts.map((part, index) => write(newKeys[index], part)));
    await write(key, JSON.stringify(newKeys));
    await Promise.all(oldKeys.map(remove));
  }),

  removeItem: inTurn(async (key) => {
    const partKeys = await partKeysOf(key);
    await remove(key);
    await Promise.all(partKeys.map(remove));
  }),
};
