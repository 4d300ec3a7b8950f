// What fingers do on the pictures. Every callback is a worklet, so none waits for React.
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { measure, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { size } from '../../constants/tokens';
import { FITTED, fromPaneCenter, panned, zoomed } from '../../utils/viewerGeometry';
import { FLING_SECONDS } from './useCamera';

const DOUBLE_TAP_ZOOM = 4;
const FINGER_REACH = size.target / 2;
const DRAG_SLOP = 6;
const LEAST_FLING_SPEED = 200;
const HOLD_MS = 350;
// Gesture Handler measures a pinch's focus from the view on phones, but from the page in a browser.
const IS_FOCUS_FROM_PAGE = Platform.OS === 'web';

function isOnDivider(stage, divider, x) {
  'worklet';
  return Math.abs(x - divider.current() * stage.pane.width) <= FINGER_REACH;
}

const pinchToZoom = ({ stage, stageRef, camera, pinch, grip }) =>
  Gesture.Pinch()
    .withTestId('pinch')
    .onStart(({ focalX, focalY }) => {
      const { pageX, pageY } = IS_FOCUS_FROM_PAGE ? measure(stageRef) : { pageX: 0, pageY: 0 };
      const focus = fromPaneCenter(stage, { x: focalX - pageX, y: focalY - pageY });
      grip.set(null);
      pinch.set({
        paneCenter: { x: focalX - focus.x, y: focalY - focus.y },
        // Pinching back stops at the fitted result. The whole photo takes a second pinch.
        leastZoom: camera.current().zoom > 1 ? 1 : 0,
      });
    })
    .onChange(({ focalX, focalY, scaleChange }) => {
      const { paneCenter, leastZoom } = pinch.get();
      const from = camera.current();
      const focus = { x: focalX - paneCenter.x, y: focalY - paneCenter.y };
      camera.jumpTo(zoomed(stage, from, Math.max(leastZoom, from.zoom * scaleChange), focus));
    })
    .onEnd(() => camera.rest());

/** `grip` is how far from the divider the finger holds it, or null while the drag pans the pictures. */
const dragToPanOrSlide = ({ stage, camera, divider, grip, reducesMotion }) =>
  Gesture.Pan()
    .withTestId('drag')
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onBegin(({ x }) => {
      const slides = !stage.isSideBySide && (camera.current().zoom <= 1 || isOnDivider(stage, divider, x));
      grip.set(slides ? x - divider.current() * stage.pane.width : null);
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) grip.set(null);
      if (grip.get() === null) camera.jumpTo(panned(stage, camera.current(), { x: changeX, y: changeY }));
      else divider.jumpTo((x - grip.get()) / stage.pane.width);
    })
    .onEnd(({ velocityX, velocityY }) => {
      divider.rest();
      camera.rest();
      if (grip.get() !== null || reducesMotion || Math.hypot(velocityX, velocityY) < LEAST_FLING_SPEED)
        return;
      const fling = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      camera.glideTo(panned(stage, camera.current(), fling));
    });

const doubleTapToZoom = ({ stage, camera }) =>
  Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(FINGER_REACH)
    .onStart((point) => {
      const from = camera.current();
      const closeUp = zoomed(stage, from, DOUBLE_TAP_ZOOM, fromPaneCenter(stage, point));
      camera.glideTo(from.zoom === FITTED.zoom ? closeUp : FITTED);
    });

const holdToPeek = ({ stage, divider }) =>
  Gesture.LongPress()
    .withTestId('hold')
    .minDuration(HOLD_MS)
    .maxDistance(DRAG_SLOP)
    .onStart(({ x }) => divider.peek(!isOnDivider(stage, divider, x)))
    .onFinalize(() => divider.peek(false));

/** `camera` and `divider` are the `moves` of useCamera and useDivider. */
export function useStageGestures({ stage, stageRef, camera, divider }) {
  const pinch = useSharedValue(null);
  const grip = useSharedValue(null);
  const reducesMotion = useReducedMotion();

  return useMemo(
    () =>
      Gesture.Race(
        doubleTapToZoom({ stage, camera }),
        Gesture.Simultaneous(
          dragToPanOrSlide({ stage, camera, divider, grip, reducesMotion }),
          pinchToZoom({ stage, stageRef, camera, pinch, grip }),
          holdToPeek({ stage, divider }),
        ),
      ),
    [stage, stageRef, camera, divider, pinch, grip, reducesMotion],
  );
}
