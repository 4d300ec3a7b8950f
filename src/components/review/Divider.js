import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { color, radius, shadow, size, space } from '../../constants/tokens';
import { clamp } from '../../utils/viewerGeometry';
import { Icon } from '../ui/Icon';
import { onKeys } from './onKeys';

const STEP = 0.1;
const HANDLE = size.target;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The slider's line and handle. The stage's gestures drag it; keys and screen readers step it. */
export function Divider({ width, divider: { shownShare, restingShare, stepBy } }) {
  const moveLine = useAnimatedStyle(() => ({ transform: [{ translateX: shownShare.get() * width }] }));
  const moveHandle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(shownShare.get() * width - HANDLE / 2, 0, width - HANDLE) }],
  }));
  const steps = { increment: () => stepBy(STEP), decrement: () => stepBy(-STEP) };
  const percent = Math.round(restingShare * 100);

  return (
    <>
      <Animated.View style={[styles.line, moveLine]} />
      <Animated.View style={[styles.track, moveHandle]}>
        <View
          accessible
          // iOS does not make role="slider" adjustable.
          accessibilityRole="adjustable"
          aria-label="Before and after"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={`${percent}% before, ${100 - percent}% after`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => steps[nativeEvent.actionName]()}
          tabIndex={0}
          onKeyDown={onKeys({
            ArrowLeft: steps.decrement,
            ArrowDown: steps.decrement,
            ArrowRight: steps.increment,
            ArrowUp: steps.increment,
            Home: () => stepBy(-1),
            End: () => stepBy(1),
          })}
          style={styles.handle}
        >
          <View style={styles.knob}>
            <Icon name="slide" color={color.primary} weight={2} />
          </View>
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  // The gray sides keep the white line visible on a white result.
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: color.page,
    boxShadow: `0 0 0 0.5px ${color.borderStrong}`,
    pointerEvents: 'none',
  },
  track: { position: 'absolute', left: 0, bottom: space.xs },
  handle: { width: HANDLE, height: HANDLE, padding: space.xs, borderRadius: radius.round, cursor: 'pointer' },
  knob: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.page,
    boxShadow: shadow.raised,
  },
});
