// expo-media-library. `savedPhotos` holds what was added, as `{ name, bytes }`.
import { File } from 'expo-file-system';

export const savedPhotos = [];

export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));

export const Asset = {
  create: jest.fn(async (uri) => {
    const file = new File(uri);
    savedPhotos.push({ name: file.name, bytes: await file.bytes() });
  }),
};
