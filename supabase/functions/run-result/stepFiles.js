// A step's files. Each lease writes to a folder of its own, so a late worker overwrites nothing.
import { readSourcePhoto } from '../_shared/sourcePhoto.js';
import { download, upload } from '../_shared/storage.js';

const keyOf = (lease, name) => `${lease.userId}/${lease.taskId}/${lease.id}/${name}`;

// Waits for every upload even if one fails, so that the sweep which follows sees them all.
async function uploadAll(files) {
  const uploads = files.map(([bucket, key, bytes]) => upload(bucket, key, bytes));
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}

export function readStepFile(lease, name) {
  if (name === 'source.jpg') return readSourcePhoto(lease);
  if (!lease.files[name]) throw new Error(`No earlier step stored "${name}".`);
  return download('work', lease.files[name]);
}

/** Returns the key of each file, by name. */
export async function storeWorkFiles(lease, files) {
  const keys = Object.keys(files).map((name) => [name, keyOf(lease, name)]);
  await uploadAll(keys.map(([name, key]) => ['work', key, files[name]]));
  return Object.fromEntries(keys);
}

/** Returns the output with keys in place of its images. */
export async function storeOutput(lease, { clean, preview, cleanThumbnail, previewThumbnail, ...facts }) {
  const imageKey = keyOf(lease, 'image.jpg');
  const thumbnailKey = keyOf(lease, 'thumbnail.jpg');
  await uploadAll([
    ['clean', imageKey, clean],
    ['clean', thumbnailKey, cleanThumbnail],
    ['previews', imageKey, preview],
    ['previews', thumbnailKey, previewThumbnail],
  ]);
  return { ...facts, imageKey, previewKey: imageKey, thumbnailKey };
}
