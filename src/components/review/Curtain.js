import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

/** Shows the left `share` of a pane, or all of it side by side. Two opposite shifts spare a layout per frame. */
export function Curtain({ stage: { pane, isSideBySide }, share, children }) {
  const hidden = useDerivedValue(() => (isSideBySide ? 0 : (1 - share.get()) * pane.width));
  const drawBack = useAnimatedStyle(() => ({ transform: [{ translateX: -hidden.get() }] }));
  const holdStill = useAnimatedStyle(() => ({ transform: [{ translateX: hidden.get() }] }));

  return (
    <Animated.View style={[styles.opening, pane, drawBack]}>
      <Animated.View style={[pane, holdStill]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  opening: { position: 'absolute', overflow: 'hidden' },
});
