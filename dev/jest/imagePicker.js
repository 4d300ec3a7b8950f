// expo-image-picker. The seller backs out unless a test says `launch….mockResolvedValueOnce(picked(bytes))`.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** A copy in the cache, with the wrong type and sides and no size, as phones may report it. */
export function picked(bytes) {
  const copy = new File(Paths.cache, `${randomUUID()}.jpg`);
  copy.write(new Uint8Array(bytes));
  return { canceled: false, assets: [{ uri: copy.uri, mimeType: 'image/jpeg', width: 0, height: 0 }] };
}

const cancel = async () => ({ canceled: true, assets: null });

export const launchCameraAsync = jest.fn(cancel);
export const launchImageLibraryAsync = jest.fn(cancel);
export const getPendingResultAsync = jest.fn(async () => null);
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
