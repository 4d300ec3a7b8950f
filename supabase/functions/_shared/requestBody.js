import { readUpTo } from './readUpTo.js';
import { Refusal } from './refusal.js';

const MAX_BODY_BYTES = 64_000;

async function readJson(request) {
  const bytes = await readUpTo(request, MAX_BODY_BYTES);
  if (!bytes) throw new Refusal(413, 'bad_request', 'The request is over 64 KB.');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Refusal(400, 'bad_request', 'The request is not valid JSON.');
  }
}

/** The request's JSON, checked against a zod schema. */
export async function readBody(request, schema) {
  const { data, error } = schema.safeParse(await readJson(request));
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal(400, 'bad_request', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
