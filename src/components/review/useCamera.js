import { useMemo, useState } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../constants/tokens';
import { FITTED, panned, withinBounds, zoomed, zoomSteps } from '../../utils/viewerGeometry';

const GLIDE = { duration: motion.slow, easing: Easing.out(Easing.cubic) };
// A cubic ease-out starts at three times its mean speed, so a glide this far continues a fling smoothly.
export const FLING_SECONDS = GLIDE.duration / 3000;

const PANE_CENTER = { x: 0, y: 0 };
const NUDGE_SHARE = 0.25;

/**
 * The one camera that both pictures follow. `view` and `moves` live on the UI thread, and React hears
 * only of the zoom at which a move ends. `steps` are for buttons and keys, and absent at the limits.
 */
export function useCamera(stage) {
  const position = useSharedValue(FITTED);
  const view = useDerivedValue(() => withinBounds(stage, position.get()));
  const [restingZoom, setRestingZoom] = useState(FITTED.zoom);

  const moves = useMemo(
    () => ({
      current: () => {
        'worklet';
        return withinBounds(stage, position.get());
      },
      jumpTo: (camera) => {
        'worklet';
        position.set(camera);
      },
      glideTo: (camera) => {
        'worklet';
        position.set(withTiming(camera, GLIDE));
        scheduleOnRN(setRestingZoom, camera.zoom);
      },
      rest: () => {
        'worklet';
        scheduleOnRN(setRestingZoom, position.get().zoom);
      },
    }),
    [stage, position],
  );

  const { closer, farther } = zoomSteps(stage, restingZoom);
  const stepTo = (zoom) => zoom && (() => moves.glideTo(zoomed(stage, moves.current(), zoom, PANE_CENTER)));
  const nudge = (across, down) => () => {
    const by = { x: -across * NUDGE_SHARE * stage.pane.width, y: -down * NUDGE_SHARE * stage.pane.height };
    moves.glideTo(panned(stage, zoomed(stage, moves.current(), restingZoom, PANE_CENTER), by));
  };
  const steps = {
    zoomIn: stepTo(closer),
    zoomOut: stepTo(farther),
    fit: stepTo(FITTED.zoom),
    lookLeft: nudge(-1, 0),
    lookRight: nudge(1, 0),
    lookUp: nudge(0, -1),
    lookDown: nudge(0, 1),
  };

  return { view, moves, steps, restingZoom };
}
