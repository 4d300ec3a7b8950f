// The camera for each view. The product's base will be at the world's origin.
import { TABLE_EDGE } from '../../supabase/functions/_shared/generator/builtIn/sceneList.js';
import { createCamera } from './camera.js';

const LENSES = {
  level: { pitch: 9, distance: 0.85, span: 0.62, anchor: [0.5, 0.77], aperture: 0.03 },
  raised: { pitch: 36, distance: 0.9, span: 0.62, anchor: [0.5, 0.68], aperture: 0.03 },
  overhead: { pitch: 90, distance: 0.9, span: 0.62, anchor: [0.5, 0.5], aperture: 0.05 },
};

// A wide lens, like a phone's, looks down on the product and still takes in the room.
const WIDE_RAISED_LENS = { pitch: 24, distance: 0.72, span: 0.66, anchor: [0.5, 0.7], aperture: 0.026 };

const PATTERN_REACH = { level: [0.42, 0.5], raised: [0.44, 0.85], overhead: [0.3, 0.31] };

export function shotFor(view, { showsRoom }) {
  const camera = createCamera(showsRoom && view === 'raised' ? WIDE_RAISED_LENS : LENSES[view]);
  const [across, away] = PATTERN_REACH[view];
  return {
    view,
    camera,
    edge: camera.onTable(0.5, TABLE_EDGE[view])[2],
    toPattern: (point) => [point[0] / across, point[2] / away],
  };
}
