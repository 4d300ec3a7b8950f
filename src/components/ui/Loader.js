// The brand's loader: a ball settling on a plinth.
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { color as palette, motion, radius } from '../../constants/tokens';
import { usePulse } from './usePulse';

export function Loader({ size = 24, color = palette.primary, label }) {
  const pulse = usePulse(motion.slow);
  const hop = useAnimatedStyle(() => ({ transform: [{ translateY: -pulse.get() * size * 0.2 }] }));
  const block = (width, height, borderRadius) => ({
    width: size * width,
    height: size * height,
    borderRadius,
    backgroundColor: color,
  });

  return (
    <View
      {...(label ? { accessible: true, role: 'progressbar', 'aria-label': label } : { 'aria-hidden': true })}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: size * 0.05,
      }}
    >
      <Animated.View style={[block(0.4, 0.4, radius.round), hop]} />
      <View style={block(0.8, 0.1, size * 0.04)} />
      <View style={block(0.54, 0.24, size * 0.04)} />
    </View>
  );
}
