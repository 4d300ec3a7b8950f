import { supabase } from './supabase.js';

export async function download(bucket, key) {
  const { data, error } = await supabase.storage.from(bucket).download(key);
  if (error) throw error;
  return new Uint8Array(await data.arrayBuffer());
}

export async function upload(bucket, key, bytes) {
  const contentType = key.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream';
  const { error } = await supabase.storage.from(bucket).upload(key, bytes, { contentType, upsert: true });
  if (error) throw error;
}

export async function remove(bucket, keys) {
  const { error } = await supabase.storage.from(bucket).remove(keys);
  if (error) throw error;
}
