// Names each picture on the device and on the server: `{ name, bucket, key, watermarked, standIn }`.
// A stand-in is shown, if it is on the device, while the picture itself cannot be had.

const fileName = (taskId, ...parts) => `${[taskId, ...parts].join('_')}.jpg`;

export const belongsToTask = (name, taskId) => name.startsWith(`${taskId}_`);

export const isCleanFile = (name) => /_clean(_thumbnail)?\.jpg$/.test(name);

export const draftImage = (photoId) => ({ name: fileName('draft', photoId) });

export const sourceImage = (task) => ({
  name: fileName(task.id, 'source'),
  bucket: 'sources',
  key: task.sourceKey,
});

export const sourceThumbnail = (task) =>
  task.sourceThumbnailKey
    ? {
        name: fileName(task.id, 'source', 'thumbnail'),
        bucket: 'sources',
        key: task.sourceThumbnailKey,
        standIn: sourceImage(task),
      }
    : sourceImage(task);

function resultFile(result, isClean, key, ...suffix) {
  const named = (variant) => fileName(result.taskId, result.id, result.attempt, variant, ...suffix);
  const preview = { name: named('preview'), bucket: 'previews', key: key.preview, watermarked: true };
  return isClean
    ? { name: named('clean'), bucket: 'clean', key: key.clean, watermarked: false, standIn: preview }
    : preview;
}

export const resultImage = (result, isClean) =>
  resultFile(result, isClean, { preview: result.previewKey, clean: result.imageKey });

export const resultThumbnail = (result, isClean) =>
  resultFile(result, isClean, { preview: result.thumbnailKey, clean: result.thumbnailKey }, 'thumbnail');
