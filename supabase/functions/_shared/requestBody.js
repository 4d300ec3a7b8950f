import { Refusal } from './refusal.js';

const MAX_BODY_BYTES = 64_000;

async function readJson(request) {
  const chunks = [];
  let length = 0;
  for await (const chunk of request.body ?? []) {
    length += chunk.length;
    if (length > MAX_BODY_BYTES) throw new Refusal(413, 'bad_request', 'The request is over 64 KB.');
    chunks.push(chunk);
  }
  try {
    return JSON.parse(await new Blob(chunks).text());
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
