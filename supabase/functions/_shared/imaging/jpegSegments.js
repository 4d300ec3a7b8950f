export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;

// After 0xff, anything else is padding, an escaped data byte or a restart mark.
const opensSegment = (marker) => marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > END_OF_IMAGE);

/** Walks a JPEG without decoding it, giving each `{ marker, body }` up to the end of the first image. */
export function* jpegSegments(bytes) {
  for (let at = 0; at !== -1; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) return yield { marker };
    if (!opensSegment(marker)) continue;
    const length = (bytes[at + 2] << 8) | bytes[at + 3];
    yield { marker, body: bytes.subarray(at + 4, at + 2 + length) };
    at += 1 + length;
  }
}
