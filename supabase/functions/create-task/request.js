import { z } from 'npm:zod@4.7.3';
import { GOALS } from '../_shared/catalog.js';
import { id } from '../_shared/ids.js';

// Fractions that reach the photo's edge may add up to a hair over 1.
const FAR_EDGE = 1 + 1e-6;

const offset = z.number().min(0).lt(1);
const extent = z.number().positive().max(1);
const productBox = z
  .object({ x: offset, y: offset, width: extent, height: extent })
  .refine(
    ({ x, y, width, height }) => x + width <= FAR_EDGE && y + height <= FAR_EDGE,
    'The box must lie inside the photo.',
  );

const requestFor = ([goal, { name, backgrounds, maxBackgrounds }]) =>
  z.object({
    taskId: id,
    goal: z.literal(goal),
    backgrounds: z
      .array(z.enum(backgrounds, `${name} does not offer this background.`))
      .min(1, 'Choose at least one background.')
      .max(maxBackgrounds, `Choose up to ${maxBackgrounds} backgrounds.`)
      .refine((chosen) => new Set(chosen).size === chosen.length, 'Choose each background only once.'),
    rightsConfirmed: z.boolean().default(false),
    productBox: productBox.nullish(),
  });

export const taskRequest = z.discriminatedUnion('goal', Object.entries(GOALS).map(requestFor));
