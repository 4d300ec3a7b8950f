// Fetches recent results before they are opened, so that they can be reviewed and exported offline.
import { loadImage, removeImages, trimImages } from '../services/imageCache';
import {
  isCleanFile,
  resultImage,
  resultThumbnail,
  sourceImage,
  sourceThumbnail,
} from '../utils/storedImages';
import { hasImage } from '../utils/taskState';
import { selectIsPurchaser, useAccount } from './account';
import { useDraft } from './draft';
import { useSubmission } from './submission';
import { allTasks, findTask } from './tasks';

// Few enough to fit well within the cache's limit, so that fetching never chases trimming.
const RECENT_TASKS = 20;

const isPurchaser = () => selectIsPurchaser(useAccount.getState());

const imagesOf = (task) => [
  ...task.results
    .filter(hasImage)
    .flatMap((result) => [resultThumbnail(result, isPurchaser()), resultImage(result, isPurchaser())]),
  sourceThumbnail(task),
  sourceImage(task),
];

function namesNotOnServer() {
  const { submission } = useSubmission.getState();
  return [useDraft.getState().photo?.name, submission && sourceImage({ id: submission.order.taskId }).name];
}

export async function cacheRecentImages() {
  if (!isPurchaser()) await removeImages(isCleanFile);

  const replacedPreviews = [];
  for (const task of allTasks().slice(0, RECENT_TASKS)) {
    for (const image of imagesOf(task)) {
      if (!findTask(task.id)) break;
      try {
        await loadImage(image);
        if (image.standIn?.watermarked) replacedPreviews.push(image.standIn.name);
      } catch (error) {
        if (error.passing) throw error;
      }
    }
  }
  await removeImages((name) => replacedPreviews.includes(name));
  await trimImages(namesNotOnServer());
}
