import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { color } from '../../constants/tokens';

// The shade is the box's own outline, wider than any screen is long.
const SHADE_WIDTH = 1500;

/** Frames a box and dims the rest of its parent. `position` may be an animated style. */
export function Spotlight({ position }) {
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.box, position]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: color.onDark,
    outlineStyle: 'solid',
    outlineWidth: SHADE_WIDTH,
    outlineColor: color.scrim,
  },
});
