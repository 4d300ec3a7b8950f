// The scenes that are rendered ahead: every variant of a background, from every view.

export const SCENE_SIDE = 2000;

export const SCENE_VARIANTS = {
  lifestyle: ['living', 'kitchen', 'garden'],
  marble: ['calacatta', 'carrara', 'crema'],
  wood: ['oak', 'walnut', 'ash'],
};

// For each view, how far down the image the tabletop ends, in scenes where its far edge shows.
export const TABLE_EDGE = { level: 0.56, raised: 0.31, overhead: 0.07 };

export const sceneUrl = (background, variant, view) =>
  new URL(`./scenes/${background}-${variant}-${view}.jpg`, import.meta.url);
