import pRetry from 'npm:p-retry@6.2.1';
import { supabase } from './supabase.js';

// Each call here is safe to repeat, which costs far less than running a step again.
const request = (bucket, send) =>
  pRetry(
    async () => {
      const { data, error } = await send(supabase.storage.from(bucket));
      if (error) throw error;
      return data;
    },
    { retries: 2, minTimeout: 100, randomize: true },
  );

export async function download(bucket, key) {
  const file = await request(bucket, (storage) => storage.download(key));
  return new Uint8Array(await file.arrayBuffer());
}

export function upload(bucket, key, bytes) {
  const contentType = key.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream';
  return request(bucket, (storage) => storage.upload(key, bytes, { contentType, upsert: true }));
}

export const remove = (bucket, keys) => request(bucket, (storage) => storage.remove(keys));
