// Pictures to and from Supabase Storage.
import { AppError, isRefusal } from '../utils/appError';
import { callBackend } from './backend';
import { deleteTask } from './tasksApi';
import { timedFetch } from './timedFetch';

const SIGNED_URL_SECONDS = 300;

async function upload(taskId, bytes) {
  try {
    await callBackend((client, userId) =>
      client.storage.from('sources').upload(`${userId}/${taskId}/source.jpg`, new Uint8Array(bytes).buffer, {
        contentType: 'image/jpeg',
      }),
    );
  } catch (error) {
    const arrivedEarlier = error.code === 'http_409';
    if (arrivedEarlier) return;
    throw isRefusal(error) ? new AppError('upload_refused', { cause: error }) : error;
  }
}

export async function uploadSource(taskId, bytes) {
  try {
    await upload(taskId, bytes);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The server holds only so many uploads that never became tasks. This call clears them.
    await deleteTask(taskId);
    await upload(taskId, bytes);
  }
}

export async function downloadImage({ bucket, key }) {
  const { signedUrl } = await callBackend((client) =>
    client.storage.from(bucket).createSignedUrl(key, SIGNED_URL_SECONDS),
  );
  try {
    const reply = await timedFetch(signedUrl);
    if (!reply.ok) throw new Error(`Storage answered ${reply.status}.`);
    return new Uint8Array(await reply.arrayBuffer());
  } catch (cause) {
    throw new AppError('unreachable', { passing: true, cause });
  }
}
