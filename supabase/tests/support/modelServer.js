// A loopback stand-in for the operator's image server. Needs Deno.
import { Buffer } from 'node:buffer';
import { decode as decodePng, encode as encodePng } from 'npm:@jsquash/png@4.1.1';

export const MODEL_SCENE_COLOR = [120, 170, 150];

export const uploadedImage = async (form, field) => decodePng(await form.get(field).arrayBuffer());

/** What a faithful model does: paints a scene wherever the mask is white. */
export async function repaint(form) {
  const { data, width, height } = await uploadedImage(form, 'image');
  const mask = await uploadedImage(form, 'mask');
  for (let at = 0; at < data.length; at += 4) if (mask.data[at] === 255) data.set(MODEL_SCENE_COLOR, at);
  return { data, width, height };
}

export const replyWithFile = (bytes) =>
  Response.json({ data: [{ b64_json: Buffer.from(bytes).toString('base64') }] });

export const replyWithImage = async (image) => replyWithFile(await encodePng(image));

/** Serves `answer(form, request)` while `use(url)` runs. */
export async function withModelServer(answer, use) {
  const server = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, async (request) =>
    answer(await request.formData(), request),
  );
  try {
    return await use(`http://127.0.0.1:${server.addr.port}`);
  } finally {
    await server.shutdown();
  }
}
