import { StepFailure } from './generator/stepFailure.js';
import { faultInPhoto } from './photoCheck.js';
import { download } from './storage.js';

export const sourceKeyOf = ({ userId, taskId }) => `${userId}/${taskId}/source.jpg`;

/** Checked on every read, since a signed upload URL can replace the file after its task was accepted. */
export async function readSourcePhoto(folder) {
  const bytes = await download('sources', sourceKeyOf(folder));
  const fault = faultInPhoto(bytes);
  if (fault) throw new StepFailure('bad_photo', fault);
  return bytes;
}
