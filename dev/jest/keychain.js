// expo-secure-store in memory, with its rule for keys and the 2 KB limit of some iOS releases.
export const entries = new Map();

export const AFTER_FIRST_UNLOCK = 0;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  return key;
}

export const getItemAsync = jest.fn(async (key) => entries.get(checked(key)) ?? null);
export const deleteItemAsync = jest.fn(async (key) => void entries.delete(checked(key)));
export const setItemAsync = jest.fn(async (key, value) => {
  if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large.');
  entries.set(checked(key), value);
});
