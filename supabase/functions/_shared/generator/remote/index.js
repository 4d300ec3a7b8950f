// The operator's own generative model. It repaints the background of a draft, because a model that
// starts from a finished scene keeps its framing, horizon and shadow.
import { decodeJpeg, encodeJpeg } from '../../imaging/jpeg.js';
import { resizeImage } from '../../imaging/resize.js';
import { pasteProduct } from '../builtIn/paste.js';
import { readCutout } from '../finder/cutoutFile.js';
import { editRequest } from './editRequest.js';
import { replyImage } from './replyImage.js';
import { sendEdit } from './sendEdit.js';

const QUALITY = 94;

const readImage = async (job) => decodeJpeg(await job.read('image.jpg'));
const imageFiles = async (image) => ({ 'image.jpg': await encodeJpeg(image, { quality: QUALITY }) });

function followedBy(lastNext, steps) {
  const follow = (step) => async (job) => {
    const outcome = await step(job);
    return { ...outcome, next: outcome.next ?? lastNext };
  };
  return Object.fromEntries(Object.entries(steps).map(([name, step]) => [name, follow(step)]));
}

// A function of its own, so that the decoded pixels are freed during the wait.
async function formFor(job) {
  const { state, prompt } = job;
  return editRequest({
    draft: await readImage(job),
    cutout: await readCutout(job),
    frame: state.frame,
    prompt,
  });
}

/** `server` is { url, apiKey }. `drafter` is the generator that makes the draft. */
export const remoteGenerator = (server, drafter) => ({
  steps: {
    ...followedBy('request', drafter.steps),
    async request(job) {
      const form = await formFor(job);
      const reply = await job.whileWaiting((signal) => sendEdit(server, form, signal));
      return { next: 'receive', files: { 'reply.json': reply } };
    },
    async receive(job) {
      return { files: await imageFiles(await replyImage(await job.read('reply.json'), job.state)) };
    },
  },
  async restore(job) {
    const { width, height, frame } = job.state;
    const scene = resizeImage(await readImage(job), { width, height });
    return { files: await imageFiles(pasteProduct(scene, await readCutout(job), frame)) };
  },
});
