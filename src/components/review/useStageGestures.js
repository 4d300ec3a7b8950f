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

function fromDivider(stage, divider, x) {
  'worklet';
  return x - divider.current() * stage.pane.width;
}

const pinchToZoom = ({ stage, stageRef, camera, pinch, drag }) =>
  Gesture.Pinch()
    .withTestId('pinch')
    .onStart(({ focalX, focalY }) => {
      const { pageX, pageY } = IS_FOCUS_FROM_PAGE ? measure(stageRef) : { pageX: 0, pageY: 0 };
      const focus = fromPaneCenter(stage, { x: focalX - pageX, y: focalY - pageY });
      drag.set({ kind: 'twoFingers' });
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
      // The change is NaN once the fingers have met.
      const zoom = Math.max(leastZoom, from.zoom * (scaleChange || 1));
      camera.jumpTo(zoomed(stage, from, zoom, focus));
    })
    .onEnd(() => camera.rest());

const dragToPanOrSlide = ({ stage, camera, divider, hasDivider, drag, reducesMotion }) =>
  Gesture.Pan()
    .withTestId('drag')
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onBegin(({ x }) => {
      const grip = fromDivider(stage, divider, x);
      const slides = hasDivider && (camera.current().zoom <= 1 || Math.abs(grip) <= FINGER_REACH);
      drag.set({ kind: slides ? 'slide' : 'pan', grip });
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) drag.set({ kind: 'twoFingers' });
      const { kind, grip } = drag.get();
      if (kind === 'slide') divider.jumpTo((x - grip) / stage.pane.width);
      else camera.jumpTo(panned(stage, camera.current(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      divider.rest();
      camera.rest();
      // After two fingers, the speed is that of the last one to leave.
      const isFling = drag.get().kind === 'pan' && Math.hypot(velocityX, velocityY) >= LEAST_FLING_SPEED;
      if (!isFling || reducesMotion) return;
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
    .onStart(({ x }) => divider.peek(Math.abs(fromDivider(stage, divider, x)) > FINGER_REACH))
    .onFinalize(() => divider.peek(false));

/** `camera` and `divider` are the `moves` of useCamera and useDivider. */
export function useStageGestures({ stage, stageRef, camera, divider, hasDivider }) {
  const pinch = useSharedValue(null);
  const drag = useSharedValue({ kind: 'pan' });
  const reducesMotion = useReducedMotion();

  return useMemo(() => {
    const parts = { stage, stageRef, camera, divider, hasDivider, pinch, drag, reducesMotion };
    return Gesture.Race(
      doubleTapToZoom(parts),
      Gesture.Simultaneous(dragToPanOrSlide(parts), pinchToZoom(parts), holdToPeek(parts)),
    );
  }, [stage, stageRef, camera, divider, hasDivider, pinch, drag, reducesMotion]);
}
