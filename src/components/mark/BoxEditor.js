import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space } from '../../constants/tokens';
import { boxPosition, dragBox, gripAt, STARTING_BOX } from '../../utils/productBox';
import { Spotlight } from '../photo/Spotlight';
import { CornerHandles } from './CornerHandles';
import { EdgeHandles } from './EdgeHandles';

// Touches count this far outside the photo, so a handle on its edge is as easy to take as any other.
export const MARGIN = space.xl;

/** Lies over a photo of `size`. A drag renders nothing in React until it ends. */
export function BoxEditor({ box, size, onChange }) {
  const shown = useSharedValue(box);
  const hold = useSharedValue(null);
  useEffect(() => shown.set(box), [shown, box]);

  function follow({ x, y }) {
    'worklet';
    const { grip, from } = hold.get();
    shown.set(dragBox(grip, { x: x - from.x, y: y - from.y }, size));
  }

  const drag = Gesture.Pan()
    .withTestId('box-drag')
    .minDistance(4)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      hold.set({ grip: gripAt(shown.get(), { x: x - MARGIN, y: y - MARGIN }, size), from: { x, y } });
    })
    .onUpdate(follow)
    .onEnd((touch, isFinished) => {
      if (isFinished) follow(touch);
      scheduleOnRN(onChange, shown.get());
    });

  const visibility = useAnimatedStyle(() => ({ opacity: shown.get() ? 1 : 0 }));
  const position = useAnimatedStyle(() => boxPosition(shown.get() ?? STARTING_BOX));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.touchArea}>
        <Animated.View style={[styles.overPhoto, visibility]}>
          <Spotlight position={position} />
          <Animated.View style={[styles.handles, position]}>
            <CornerHandles />
            {box && <EdgeHandles box={box} size={size} onChange={onChange} />}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', inset: -MARGIN, padding: MARGIN },
  overPhoto: { flex: 1 },
  handles: { position: 'absolute' },
});
