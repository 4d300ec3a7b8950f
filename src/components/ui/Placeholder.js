import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { color, motion, radius } from '../../constants/tokens';
import { usePulse } from './usePulse';

/** A pulsing block, given the shape of the content that is loading. */
export function Placeholder({ style }) {
  const pulse = usePulse(2 * motion.slow);
  const fade = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() * 0.55 }));
  return (
    <Animated.View
      aria-hidden
      style={[{ backgroundColor: color.border, borderRadius: radius.badge }, style, fade]}
    />
  );
}
