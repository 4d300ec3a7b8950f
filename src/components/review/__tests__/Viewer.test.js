import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Viewer } from '../Viewer';

const BEFORE = { uri: 'file:///photo.jpg', label: 'Your photo', width: 2048, height: 1536 };
const AFTER = { uri: 'file:///result.jpg', label: 'Marble', width: 2000, height: 2000 };
const FRAME = { x: 500, y: -100, width: 1000, height: 1000 };

const onRender = jest.fn();
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const callbacksOf = (gesture) => getByGestureTestId(gesture).handlers;

/** Each pane's `[left, top, zoom]`. */
const views = () =>
  screen
    .getAllByTestId('pane-content', { includeHiddenElements: true })
    .map((content) => getAnimatedStyle(content).transform.flatMap(Object.values));
const inBoth = (...view) => Array(2).fill(view.map((value) => expect.closeTo(value)));

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <Profiler id="viewer" onRender={onRender}>
      <Viewer before={BEFORE} after={AFTER} frame={FRAME} />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('viewer'), 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  await settle();
  onRender.mockClear();
});

afterEach(() => jest.useRealTimers());

async function pinchBy(scaleChange) {
  const fingers = { focalX: 100, focalY: 50, scaleChange };
  callbacksOf('pinch').onStart(fingers);
  callbacksOf('pinch').onChange(fingers);
  await settle();
}

test('gestures move both pictures with no React render until they end', async () => {
  await pinchBy(3);
  expect(views()).toEqual(inBoth(-200, -100, 3));

  callbacksOf('drag').onBegin({ x: 20 });
  callbacksOf('drag').onChange({ changeX: -30, changeY: 500, numberOfPointers: 1 });
  await settle();
  expect(views()).toEqual(inBoth(-230, 0, 3));
  expect(onRender).not.toHaveBeenCalled();

  callbacksOf('drag').onEnd({ velocityX: -750, velocityY: 0 });
  await settle();
  expect(views()).toEqual(inBoth(-330, 0, 3));
  expect(screen.getByText('Zoom 3×')).toBeOnTheScreen();
});

test('lifting from a pinch flings nothing, and pinching back stops at the fitted result', async () => {
  await pinchBy(2);
  callbacksOf('drag').onBegin({ x: 20 });
  await pinchBy(1.5);
  await pinchBy(NaN);
  callbacksOf('drag').onEnd({ velocityX: -750, velocityY: 0 });
  await settle();
  expect(views()).toEqual(inBoth(-200, -100, 3));

  await pinchBy(0.1);
  expect(views()).toEqual(inBoth(0, 0, 1));
  await pinchBy(0.8);
  expect(views()[0][2]).toBe(0.8);
});

// Jest and browsers have one thread, so only a phone would crash on a call from a worklet to a plain function.
test('gestures call only worklets, and reach React only through scheduleOnRN', () => {
  function plainFunctions(value, name) {
    if (value?._isReanimatedSharedValue) return [];
    if (typeof value === 'function' && !value.__workletHash) return [name];
    const isLibraryWorklet = value?.__initData?.location.includes('node_modules');
    const inside =
      typeof value === 'function' ? !isLibraryWorklet && value.__closure : typeof value === 'object' && value;
    return Object.entries(inside || {}).flatMap(([key, inner]) => plainFunctions(inner, key));
  }
  const reached = ['pinch', 'drag', 'double-tap', 'hold'].flatMap((gesture) =>
    plainFunctions(callbacksOf(gesture)),
  );
  const handedToReact = ['scheduleOnRN', 'setRestingZoom', 'setRestingShare'];
  const usedOnlyInBrowsers = ['measure', 'stageRef'];
  expect(new Set(reached)).toEqual(new Set([...handedToReact, ...usedOnlyInBrowsers]));
});

test('both pictures are decoded at full size', () => {
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.allowDownscaling)).toEqual([
    false,
    false,
  ]);
});

test('a screen reader can slide, zoom and look around', async () => {
  const perform = (element, actionName) =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

  perform(screen.getByRole('adjustable'), 'increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60, text: '60% before, 40% after' });

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  await settle();
  perform(screen.getByLabelText('The Marble result, with your photo'), 'lookRight');
  await settle();
  expect(views()).toEqual(inBoth(-225, -150, 2));
});
