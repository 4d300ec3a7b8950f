// The marked box, in fractions of the photo. `size` is the photo on screen and `touch` a place on it,
// both in points. Worklets, so that a drag runs on the UI thread.

export const STARTING_BOX = { x: 0.15, y: 0.15, width: 0.7, height: 0.7 };

const MIN_SIDE_POINTS = 24;
const GRIP_REACH_POINTS = 22;

function clamp(value, least, most) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

// The rest works on one axis at a time. A span is `{ start, end }`.

function spansOf({ x, y, width, height }) {
  'worklet';
  return { across: { start: x, end: x + width }, down: { start: y, end: y + height } };
}

/** 'start', 'end', 'between', or null when `at` is out of the span's reach. */
function partAt({ start, end }, at, length) {
  'worklet';
  const reach = GRIP_REACH_POINTS / length;
  // A small box keeps a middle to be moved by.
  const inwardReach = Math.min(reach, (end - start) / 3);
  if (at < start - reach || at > end + reach) return null;
  if (at < start + inwardReach) return 'start';
  return at > end - inwardReach ? 'end' : 'between';
}

function shiftSpan({ start, end }, part, points, length) {
  'worklet';
  const shift = points / length;
  const least = Math.min(1, MIN_SIDE_POINTS / length);
  if (part === 'start') return { start: Math.max(0, Math.min(start + shift, end - least)), end };
  if (part === 'end') return { start, end: Math.min(1, Math.max(end + shift, start + least)) };
  if (part === 'whole') {
    const allowed = clamp(shift, -start, 1 - end);
    return { start: start + allowed, end: end + allowed };
  }
  if (part === 'new') {
    const from = clamp(Math.min(start, start + shift), 0, 1 - least);
    return { start: from, end: clamp(Math.max(start, start + shift), from + least, 1) };
  }
  return { start, end };
}

/** A hold on one edge or corner. `across` and `down` are each 'start', 'end' or absent. */
export function gripOn(box, { across, down }) {
  'worklet';
  return { spans: spansOf(box), across, down };
}

/** What a touch takes hold of: a corner, an edge, the whole box, or else a new one. */
export function gripAt(box, touch, size) {
  'worklet';
  const x = touch.x / size.width;
  const y = touch.y / size.height;
  const across = box && partAt(spansOf(box).across, x, size.width);
  const down = box && partAt(spansOf(box).down, y, size.height);
  if (!across || !down) return gripOn({ x, y, width: 0, height: 0 }, { across: 'new', down: 'new' });
  const isInside = across === 'between' && down === 'between';
  return gripOn(box, isInside ? { across: 'whole', down: 'whole' } : { across, down });
}

/** The box after its grip has moved by `travel`. It stays in the photo, and large enough to grip again. */
export function dragBox(grip, travel, size) {
  'worklet';
  const across = shiftSpan(grip.spans.across, grip.across, travel.x, size.width);
  const down = shiftSpan(grip.spans.down, grip.down, travel.y, size.height);
  return { x: across.start, y: down.start, width: across.end - across.start, height: down.end - down.start };
}

export function boxPosition({ x, y, width, height }) {
  'worklet';
  return { left: `${x * 100}%`, top: `${y * 100}%`, width: `${width * 100}%`, height: `${height * 100}%` };
}
