// A flat folder of files, kept in IndexedDB so that they outlast a reload.
import { createStore, del, get, set, values } from 'idb-keyval';

const folder = createStore('plinth-images-v1', 'files');
const objectUrls = new Map();

function releaseUrl(name) {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
}

export async function writeFile(name, bytes) {
  await set(name, new File([bytes], name, { type: 'image/jpeg' }), folder);
  releaseUrl(name);
}

export async function readFile(name) {
  const file = await get(name, folder);
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export async function fileUri(name) {
  const file = await get(name, folder);
  if (!file) return null;
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(file));
  return objectUrls.get(name);
}

export async function removeFile(name) {
  await del(name, folder);
  releaseUrl(name);
}

export const listFiles = async () =>
  (await values(folder)).map((file) => ({ name: file.name, size: file.size, savedAt: file.lastModified }));
