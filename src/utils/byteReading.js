// Big-endian reads that give 0 or '' past the end, where a cut-off file leads.

export const textAt = (bytes, at, length = 4) => String.fromCharCode(...bytes.subarray(at, at + length));

export const numberAt = (bytes, at, length = 4) =>
  bytes.subarray(at, at + length).reduce((number, byte) => number * 256 + byte, 0);
