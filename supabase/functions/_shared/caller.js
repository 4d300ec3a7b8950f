import { createHash, timingSafeEqual } from 'node:crypto';
import { Refusal } from './refusal.js';
import { SECRET_KEY, supabase } from './supabase.js';

// Any other error is the Auth server's trouble, which must not read as "signed out".
const REFUSED_TOKEN_STATUSES = [400, 401, 403, 404];

const digest = (text) => createHash('sha256').update(text).digest();

export const isServer = (request) =>
  timingSafeEqual(digest(request.headers.get('apikey') ?? ''), digest(SECRET_KEY));

export async function signedInUserId(request) {
  const token = request.headers.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (token) {
    const { data, error } = await supabase.auth.getUser(token);
    if (!error) return data.user.id;
    if (!REFUSED_TOKEN_STATUSES.includes(error.status)) throw error;
  }
  throw new Refusal(401, 'unauthorized', 'You are not signed in.');
}
