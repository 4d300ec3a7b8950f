// The photo and choices of the next task.
import { GOALS } from '../../supabase/functions/_shared/catalog.js';
import { newId } from '../services/ids';
import { loadImageBytes, removeImages, saveImage } from '../services/imageCache';
import { draftImage, sourceImage } from '../utils/storedImages';
import { createSavedStore } from './savedStore';

/** `photo` is `{ name, width, height }`. `productBox` is in fractions of the photo. */
export const useDraft = createSavedStore(
  'draft',
  { photo: null, productBox: null, rightsConfirmed: false, goal: null, backgrounds: [] },
  { version: 1 },
);

async function replacePhoto(changes) {
  const previous = useDraft.getState().photo;
  useDraft.setState({ productBox: null, ...changes });
  if (previous) await removeImages((name) => name === previous.name);
}

/** Takes a prepared JPEG. */
export async function setPhoto({ bytes, width, height }) {
  const image = draftImage(newId());
  await saveImage(image, bytes);
  await replacePhoto({ photo: { ...image, width, height } });
}

export const removePhoto = () => replacePhoto({ photo: null });
export const clearDraft = () => replacePhoto(useDraft.getInitialState());
export const setProductBox = (productBox) => useDraft.setState({ productBox });
export const setRightsConfirmed = (rightsConfirmed) => useDraft.setState({ rightsConfirmed });

export const chooseGoal = (goal) =>
  useDraft.setState(({ backgrounds }) => ({
    goal,
    backgrounds: backgrounds.filter((background) => GOALS[goal].backgrounds.includes(background)),
  }));

/** Returns false if the goal's limit refused the background. */
export function toggleBackground(background) {
  const { goal, backgrounds } = useDraft.getState();
  const toggled = backgrounds.includes(background)
    ? backgrounds.filter((other) => other !== background)
    : [...backgrounds, background];
  if (toggled.length > GOALS[goal].maxBackgrounds) return false;
  useDraft.setState({ backgrounds: toggled });
  return true;
}

export async function startAgainFrom(task) {
  const bytes = await loadImageBytes(sourceImage(task));
  await setPhoto({ bytes, width: task.sourceWidth, height: task.sourceHeight });
  useDraft.setState({
    rightsConfirmed: true,
    productBox: task.productBox,
    goal: task.goal,
    backgrounds: task.results.filter(({ status }) => status !== 'done').map(({ background }) => background),
  });
}
