// What each variant is made of.
import { renderScene } from './renderScene.js';
import { gardenRoom, kitchen, livingRoom } from './sets/rooms.js';
import { studio } from './sets/studio.js';
import { branches, fronds, panes } from './sets/sunPatterns.js';
import { shotFor } from './shots.js';
import * as surfaces from './surfaces/index.js';

const RECIPES = {
  living: { surface: surfaces.paleOak, buildSet: livingRoom },
  kitchen: { surface: surfaces.teak, buildSet: kitchen },
  garden: { surface: surfaces.limedAsh, buildSet: gardenRoom },
  calacatta: { surface: surfaces.calacatta, buildSet: studio('#dcd6cd', branches) },
  carrara: { surface: surfaces.carrara, buildSet: studio('#cdd3d7', panes) },
  crema: { surface: surfaces.crema, buildSet: studio('#e2d2bf', fronds) },
  oak: { surface: surfaces.oak, buildSet: studio('#ebe5da', panes) },
  walnut: { surface: surfaces.walnut, buildSet: studio('#dccfbd', fronds) },
  ash: { surface: surfaces.ash, buildSet: studio('#cdd3c5', branches) },
};

export function sceneFilm(background, variant, view, side) {
  const { surface, buildSet } = RECIPES[variant];
  const shot = shotFor(view, { showsRoom: background === 'lifestyle' });
  return renderScene({ surface, set: buildSet(shot), camera: shot.camera, side });
}
