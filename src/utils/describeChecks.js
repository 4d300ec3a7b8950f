// The server's measurements of a result, in plain words. docs/review.md explains each limit.
import { MAX_AREA_DIFFERENCE } from '../../supabase/functions/_shared/catalog.js';
import { MAX_SHARP_ENLARGEMENT } from './softnessWarning';

// The network is overconfident: most faulty cut-outs still score above 0.8.
const MIN_CONFIDENCE = 0.95;
const MOST_AREA_DIFFERENCE = 0.03;
const MOST_PIXEL_DIFFERENCE = 4;
const LEAST_MARKETPLACE_FILL = 0.85;

const rounded = (value) => Number(value.toFixed(1));
const percent = (share) => `${rounded(share * 100)}%`;

const warn = (title, detail) => ({ isWarning: true, title, detail });
const pass = (title, detail) => ({ isWarning: false, title, detail });

const photoEdge = ({ touchesEdge }) =>
  touchesEdge
    ? warn(
        'Part of the product is outside your photo',
        'It reaches the photo’s edge. If it is cut off, retake it with room all around.',
      )
    : pass('The product is inside your photo', 'The cut-out doesn’t touch the photo’s edge.');

const certainty = ({ confidence }) =>
  confidence < MIN_CONFIDENCE
    ? warn('The outline was hard to find', 'Zoom in and follow it for missing parts or leftover background.')
    : pass('The outline was easy to find', 'This is the AI’s own estimate, and it can be wrong.');

const itemCount = ({ items }) =>
  items > 1
    ? warn(`${items} separate items were kept`, 'Check that each one is part of the sale.')
    : pass('One item was kept', 'Items that touch count as one.');

function area({ areaDifference }) {
  const measured = `Found again in the result, the product’s area differs from the cut-out by ${percent(areaDifference)}.`;
  return areaDifference > MOST_AREA_DIFFERENCE
    ? warn('The background may have changed the outline', `${measured} Compare the shape closely.`)
    : pass(
        'The background left the outline alone',
        `${measured} Over ${percent(MAX_AREA_DIFFERENCE)} is never delivered.`,
      );
}

function pixels({ pixelDifference }) {
  const measured = `Inside the outline, pixels differ from your photo by ${percent(pixelDifference / 255)} on average.`;
  return pixelDifference > MOST_PIXEL_DIFFERENCE
    ? warn('Colors may have shifted', measured)
    : pass('Colors match your photo', measured);
}

function sharpness({ enlargement }) {
  const times = rounded(enlargement);
  if (enlargement > MAX_SHARP_ENLARGEMENT) {
    return warn('The product may look soft', `It was enlarged ${times}×. A closer photo is sharper.`);
  }
  return pass(
    'Your photo has enough pixels',
    times > 1 ? `The product was enlarged ${times}×.` : 'The product wasn’t enlarged.',
  );
}

function whiteness({ borderWhite }) {
  // Rounded down, so that a flawed border never reads as 100%.
  const share = percent(Math.floor(borderWhite * 1000) / 1000);
  return borderWhite < 1
    ? warn(
        'The border isn’t all pure white',
        `${share} of it is RGB 255. A marketplace may refuse the image.`,
      )
    : pass('The border is pure white', 'Every border pixel is RGB 255, before any watermark.');
}

function framing({ fill }) {
  const measured = `Its longer side fills ${percent(fill)}. Marketplaces ask for about ${percent(LEAST_MARKETPLACE_FILL)}.`;
  return fill < LEAST_MARKETPLACE_FILL
    ? warn('The product is small in the image', measured)
    : pass('The product fills the image', measured);
}

// The gravest first.
const EVERY_RESULT = [photoEdge, certainty, area, pixels, itemCount, sharpness];
const ON_WHITE = [...EVERY_RESULT, whiteness, framing];

/** `{ warnings, passed }`, each a list of `{ title, detail }`. */
export function describeChecks(checks) {
  const findings = (checks.borderWhite === null ? EVERY_RESULT : ON_WHITE).map((check) => check(checks));
  return {
    warnings: findings.filter(({ isWarning }) => isWarning),
    passed: findings.filter(({ isWarning }) => !isWarning),
  };
}
