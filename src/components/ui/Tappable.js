import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../constants/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped: it dips and dims under the finger. */
export function Tappable({ style, role = 'button', onPress, ...props }) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: 1 - pressed.get() * 0.2,
    transform: [{ scale: 1 - pressed.get() * (1 - motion.pressedScale) }],
  }));
  const easeTo = (value) => () => pressed.set(withTiming(value, { duration: motion.quick }));

  // In a browser, Pressable answers the space bar only for buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      onPress={onPress}
      onPressIn={easeTo(1)}
      onPressOut={easeTo(0)}
      onKeyDown={pressOnSpace}
      style={[style, feedback]}
      {...props}
    />
  );
}
