// The word "Plinth" as round-capped pen strokes. Units: the baseline is y = 100, capitals reach y = 0.

const ARC_SEGMENTS = 12;

// Degrees run clockwise from three o'clock.
function arc(centerX, centerY, radius, from, to) {
  return Array.from({ length: ARC_SEGMENTS + 1 }, (_, index) => {
    const angle = ((from + ((to - from) * index) / ARC_SEGMENTS) * Math.PI) / 180;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

const line = (fromX, fromY, toX, toY) => [
  [fromX, fromY],
  [toX, toY],
];
const stem = (x, top) => line(x, top, x, 100);
const arch = (x) => [...arc(x + 24, 55, 24, 180, 360), [x + 48, 100]];

const LETTERS = {
  P: [stem(0, 0), [[0, 0], ...arc(30, 29, 29, -90, 90), [0, 58]]],
  l: [stem(88, 0)],
  i: [stem(122, 32), line(122, 1, 122, 3)],
  n: [stem(156, 32), arch(156)],
  t: [[[245, 10], ...arc(263, 82, 18, 180, 90), [269, 100]], line(230, 33, 269, 33)],
  h: [stem(299, 0), arch(299)],
};

export const WORDMARK = { strokes: Object.values(LETTERS).flat(), width: 347, height: 100, penWidth: 14 };
