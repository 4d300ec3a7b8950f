// What Plinth offers and its limits. The app and the functions both import this, so it imports nothing.

export const BACKGROUNDS = {
  white_studio: { name: 'White Studio', description: 'Pure white, no shadow' },
  soft_shadow: { name: 'Soft Shadow', description: 'White, with a natural shadow' },
  lifestyle: { name: 'Lifestyle', description: 'A table in a daylit room' },
  gradient: { name: 'Gradient', description: 'A matching color sweep' },
  marble: { name: 'Marble', description: 'Polished stone' },
  wood: { name: 'Wood', description: 'A warm tabletop' },
};

export const GOALS = {
  marketplace: {
    name: 'Marketplace main image',
    description: 'Your product on pure white, filling the frame.',
    backgrounds: ['white_studio', 'soft_shadow'],
    maxBackgrounds: 2,
  },
  catalog: {
    name: 'Catalog & social',
    description: 'Your product in a scene, for galleries and posts.',
    backgrounds: ['lifestyle', 'gradient', 'marble', 'wood'],
    maxBackgrounds: 3,
  },
};

export const goalOf = (background) =>
  Object.keys(GOALS).find((goal) => GOALS[goal].backgrounds.includes(background));

export const CREDITS_PER_BACKGROUND = 1;
export const costOf = (backgrounds) => backgrounds.length * CREDITS_PER_BACKGROUND;

export const PHOTO_LIMITS = {
  minShortSide: 600,
  maxBytes: 20_000_000,
  // Phones reach 200 MP.
  maxPixels: 250_000_000,
  sourceLongSide: 2048,
};

export const MAX_AREA_DIFFERENCE = 0.05;

export const CHECKLIST_ITEMS = [
  'labels',
  'color',
  'shape',
  'quantity',
  'condition',
  'edges',
  'nothing_added',
];

export const EXPORT_FORMATS = {
  original: { name: 'Original', size: null },
  square: { name: '1:1', size: { width: 1600, height: 1600 } },
  portrait: { name: '4:5', size: { width: 1600, height: 2000 } },
};

// Keyed by the product id registered with the App Store and Google Play.
export const PRODUCTS = {
  plinth_weekly: { name: 'Weekly', kind: 'subscription', plan: 'weekly', period: 'week', credits: 20 },
  plinth_monthly: { name: 'Monthly', kind: 'subscription', plan: 'monthly', period: 'month', credits: 70 },
  plinth_pack_25: { name: '25 credits', kind: 'pack', credits: 25 },
  plinth_pack_70: { name: '70 credits', kind: 'pack', credits: 70 },
  plinth_pack_140: { name: '140 credits', kind: 'pack', credits: 140 },
};
