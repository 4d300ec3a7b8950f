// What Review asks the seller to look at.

export const CHECKLIST_WORDING = {
  labels: { label: 'Labels', detail: 'Text and logos read as in your photo.' },
  color: { label: 'Color', detail: 'Colors match, on glass and shiny parts too.' },
  shape: { label: 'Shape', detail: 'Handles and thin parts are all there.' },
  quantity: { label: 'Quantity', detail: 'Same count. Zoom out to see your whole photo.' },
  condition: { label: 'Condition', detail: 'Scratches, wear and fine detail still show.' },
  edges: { label: 'Edges', detail: 'No halo, and no old background in gaps.' },
  nothing_added: { label: 'No added text or accessories', detail: 'It shows only what the buyer gets.' },
};

export const CHECKS_TITLES = { marketplace: 'White-background checks', catalog: 'Scene checks' };

const ON_WHITE = {
  Edges: 'Follow the outline for a dark rim, and for pale parts lost in the white.',
  'Handles and gaps': 'Every opening should be white, and thin parts unbroken.',
  'Transparent areas':
    'Glass and clear plastic keep what was behind them, which can look like a stain on white.',
  Reflections: 'Shiny parts still mirror your room. Look for yourself, and for anything private.',
  'Added text or accessories':
    'A main image shows the product alone: no hand, stand, prop or stray lettering.',
};

const IN_SCENE = {
  Edges: 'Follow the outline for a pale halo, or a rim in the color of your old background.',
  'Handles and gaps': 'The scene should show through every opening, and thin parts be unbroken.',
  'Transparent areas': 'Glass and clear plastic show your old background, not this scene.',
  Reflections: 'Shiny parts mirror your room, not this scene. Check that they don’t look like damage.',
  'Added text or accessories': 'Nothing in the scene should read as a label, or as part of the sale.',
};

const listed = (prompts) => Object.entries(prompts).map(([title, detail]) => ({ title, detail }));

export const PROMPTS = {
  white_studio: listed(ON_WHITE),
  soft_shadow: listed({
    ...ON_WHITE,
    Shadow: 'It should touch the base, and not pass for a part of the product.',
  }),
  lifestyle: listed({
    ...IN_SCENE,
    Size: 'The table and room shouldn’t make the product look larger or smaller than it is.',
  }),
  gradient: listed({
    ...IN_SCENE,
    Backdrop: 'A colored backdrop shifts how colors look. Check that yours still read true.',
  }),
  marble: listed({
    ...IN_SCENE,
    Surface: 'Veins shouldn’t pass for cracks, nor the reflection for a second item.',
  }),
  wood: listed({
    ...IN_SCENE,
    Surface: 'The product should rest on the wood, and the grain not mislead about its size.',
  }),
};
