// The colors of the Gradient background, and which of them suit a product.

const PAPERS = {
  blush: { deep: [219, 160, 158], lit: [253, 234, 228] },
  peach: { deep: [232, 174, 134], lit: [255, 238, 220] },
  sand: { deep: [203, 178, 145], lit: [250, 241, 226] },
  sage: { deep: [146, 176, 152], lit: [232, 242, 228] },
  lagoon: { deep: [122, 180, 184], lit: [224, 244, 241] },
  sky: { deep: [136, 172, 214], lit: [228, 240, 252] },
  lilac: { deep: [174, 160, 210], lit: [241, 234, 251] },
};

// By the product's hue, up to `below` degrees: a kindred color, an opposite one and a quiet one.
const MATCHES = [
  { below: 14, papers: ['blush', 'lagoon', 'sand'] },
  { below: 40, papers: ['peach', 'sky', 'sage'] },
  { below: 68, papers: ['sky', 'lagoon', 'lilac'] },
  { below: 170, papers: ['sage', 'blush', 'sand'] },
  { below: 255, papers: ['sky', 'peach', 'sand'] },
  { below: 320, papers: ['lilac', 'sage', 'blush'] },
  { below: 360, papers: ['blush', 'sage', 'sand'] },
];
const FOR_NEUTRALS = ['sky', 'sand', 'sage'];

const NEUTRAL_CHROMA = 16;
const LEAST_COLOR = 2.5;
// A pale product would vanish on pale paper, so its paper is dimmed.
const PALE = 165;
const DIMMED = { deep: 0.86, lit: 0.38 };

function hueOf(red, green, blue) {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

function survey({ data }) {
  const votes = MATCHES.map(() => 0);
  let [count, brightness] = [0, 0];
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] < 128) continue;
    const [red, green, blue] = [data[at], data[at + 1], data[at + 2]];
    const color = Math.max(red, green, blue) - Math.min(red, green, blue) - NEUTRAL_CHROMA;
    count++;
    brightness += (red + green + blue) / 3;
    if (color <= 0) continue;
    const hue = hueOf(red, green, blue);
    votes[MATCHES.findIndex(({ below }) => hue < below)] += color;
  }
  const most = Math.max(...votes);
  const names = most > LEAST_COLOR * count ? MATCHES[votes.indexOf(most)].papers : FOR_NEUTRALS;
  return { names, isPale: brightness > PALE * count };
}

const dim = ({ deep, lit }) => ({
  deep: deep.map((value) => value * DIMMED.deep),
  lit: lit.map((value, channel) => value + (deep[channel] - value) * DIMMED.lit),
});

/** Three papers for a small image of the product. */
export function papersFor(product) {
  const { names, isPale } = survey(product);
  return names.map((name) => (isPale ? dim(PAPERS[name]) : PAPERS[name]));
}
