// The brand's loader: a ball settling on a plinth.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { color as palette, motion } from '../../constants/tokens';
import { usePulse } from './usePulse';

export function Loader({ size = 24, color = palette.primary, label }) {
  const pulse = usePulse(motion.slow);
  const hop = useAnimatedStyle(() => ({ transform: [{ translateY: -pulse.get() * size * 0.2 }] }));
  const canvas = { width: size, height: size, viewBox: '0 0 24 24', fill: color };

  return (
    <View
      {...(label ? { accessible: true, role: 'progressbar', 'aria-label': label } : { 'aria-hidden': true })}
    >
      <Svg {...canvas}>
        <Path d="M3 15v5a9 3 0 0 0 18 0v-5a9 3 0 0 1-18 0z" opacity={0.55} />
        <Ellipse cx={12} cy={15} rx={9} ry={3} opacity={0.25} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, hop]}>
        <Svg {...canvas}>
          <Circle cx={12} cy={10.5} r={5.5} />
        </Svg>
      </Animated.View>
    </View>
  );
}
