// The rooms behind the Lifestyle table. Nothing stands on the table, so nothing can pass for an accessory.
import { box } from '../tracing/shapes.js';
import { skyAt, SUN } from './daylight.js';
import {
  cabinets,
  FLOOR,
  framedPrint,
  gardenWindow,
  paint,
  plant,
  sheerCurtain,
  shell,
  sofa,
  WALL,
} from './furniture.js';
import { branches, fronds, panes } from './sunPatterns.js';

const ROUND_TABLE_RADIUS = 0.5;

// From above, the room is a rug and a plant seen past the rim of a round table.
const floorBelow = (rug) => [
  box([-2, 2], [FLOOR - 0.1, FLOOR], [-2, 2], paint(rug)),
  ...plant({ at: [-0.36, FLOOR, 0.43], height: 0.6, spread: 0.2, pot: '#e8e2d8', leafSize: 0.032 }),
];

const room =
  ({ pattern, rug, furnish }) =>
  (shot) => {
    const overhead = shot.view === 'overhead';
    const reaches = (point) =>
      point[2] > shot.edge + 0.2 ? 0.8 : (overhead ? pattern : panes)(...shot.toPattern(point));
    return {
      shapes: overhead ? floorBelow(rug) : furnish().flat(),
      skyAt,
      sun: { ...SUN, reaches },
      onTable: ([x, , z]) =>
        overhead ? Math.hypot(x, z - shot.edge + ROUND_TABLE_RADIUS) < ROUND_TABLE_RADIUS : z < shot.edge,
      tableEnd: shot.edge,
      samples: 80,
    };
  };

export const livingRoom = room({
  pattern: branches,
  rug: '#e4e0d8',
  furnish: () => [
    shell('#efe9e0', '#cdb595'),
    gardenWindow([-2.1, -0.55], [-0.35, 1.6], 3, 2),
    sheerCurtain([-0.72, -0.25]),
    plant({ at: [-1.02, FLOOR, 2.5], height: 1.3, spread: 0.34, pot: '#ece6dc' }),
    sofa([0.2, 2.3], 2.35, '#d3cdc3', ['#c58a62', '#f1ebe0', '#8d9c82']),
    framedPrint([0.55, 1.05], [0.36, 1.0], '#d8b596'),
    framedPrint([1.2, 1.7], [0.36, 1.0], '#aab5a2'),
  ],
});

export const kitchen = room({
  pattern: panes,
  rug: '#dfe0dc',
  furnish: () => [
    shell('#f3f1ec', '#d9cfbf'),
    gardenWindow([-1.75, -0.3], [0.2, 1.5], 3, 2),
    cabinets([-2.75, 2.75], [FLOOR + 0.09, 0.02], 0.6, 10, '#aebbaa'),
    box([-2.75, 2.75], [0.02, 0.07], [WALL - 0.63, WALL], paint('#f6f4ef')),
    [0.46, 0.84].map((y) => box([0.3, 1.9], [y, y + 0.045], [WALL - 0.24, WALL], paint('#c79c68'))),
    plant({ at: [-0.95, 0.07, 2.85], height: 0.42, spread: 0.17, pot: '#c98a62', leafSize: 0.03 }),
    plant({ at: [0.95, 0.5, 3.05], height: 0.28, spread: 0.16, pot: '#f4f1ea', leafSize: 0.026 }),
    box([1.15, 1.42], [0.07, 0.4], [WALL - 0.07, WALL - 0.04], paint('#bf9260')),
  ],
});

export const gardenRoom = room({
  pattern: fronds,
  rug: '#b99c78',
  furnish: () => [
    shell('#f2eee7', '#c4a57f'),
    gardenWindow([-2.2, 2.2], [FLOOR + 0.1, 1.7], 6, 1),
    sheerCurtain([-2.3, -1.12]),
    sheerCurtain([1.25, 2.3]),
    plant({ at: [1.1, FLOOR, 2.4], height: 1.05, spread: 0.3, pot: '#c08a60' }),
  ],
});
