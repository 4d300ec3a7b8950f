// What version 1 of each store left on sellers' devices. It must open in every release: add to this, never edit it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { resultImage, resultThumbnail, sourceImage } from '../../utils/storedImages';
import { useAccount } from '../account';
import { useDraft } from '../draft';
import { withUnsentChanges } from '../outbox';
import { taskToResume } from '../resume';
import { restoreSavedStores } from '../savedStore';
import { findTask } from '../tasks';

const VERSION_1 = {
  'plinth.account': { account: { id: 'seller', creditBalance: 7, verifiedPurchaser: true } },
  'plinth.draft': {
    photo: { name: 'draft_photo.jpg', width: 2048, height: 1536 },
    productBox: { x: 0.1, y: 0.2, width: 0.5, height: 0.6 },
    rightsConfirmed: true,
    goal: 'catalog',
    backgrounds: ['wood'],
  },
  'plinth.submission': {
    submission: {
      order: { taskId: 'sending', goal: 'catalog', backgrounds: ['wood'], rightsConfirmed: true },
      photoName: 'draft_photo.jpg',
      isUploaded: true,
    },
  },
  'plinth.outbox': {
    entries: [{ id: 'entry', kind: 'checklist', resultId: 'result', items: { color: true } }],
  },
  'plinth.tasks': {
    tasks: [
      {
        id: 'task',
        status: 'finished',
        results: [{ id: 'result', taskId: 'task', status: 'done', attempt: 2 }],
      },
    ],
  },
};

test('version 1 opens whole, and names its files as it did', async () => {
  await AsyncStorage.multiSet(
    Object.entries(VERSION_1).map(([key, state]) => [key, JSON.stringify({ state, version: 1 })]),
  );
  await restoreSavedStores();

  const task = findTask('task');
  const [result] = task.results;
  expect(useAccount.getState()).toEqual(VERSION_1['plinth.account']);
  expect(useDraft.getState()).toEqual(VERSION_1['plinth.draft']);
  expect(taskToResume()).toBe('sending');
  expect(withUnsentChanges(result).checklist).toEqual({ color: true });
  expect(
    [sourceImage(task), resultImage(result, true), resultThumbnail(result, false)].map(({ name }) => name),
  ).toEqual(['task_source.jpg', 'task_result_2_clean.jpg', 'task_result_2_preview_thumbnail.jpg']);
});
