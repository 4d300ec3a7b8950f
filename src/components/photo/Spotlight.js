import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { color } from '../../constants/tokens';

// Farther than any screen is long. The shades hang on the box, so one style moves them all.
const REACH = 1500;

/** Outlines a box and dims the rest of its parent. `position` may be an animated style. */
export function Spotlight({ position }) {
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.box, position]}>
        {[styles.above, styles.below, styles.before, styles.after].map((side, index) => (
          <View key={index} style={[styles.shade, side]} />
        ))}
        <View style={styles.outline} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  box: { position: 'absolute' },
  outline: { flex: 1, borderWidth: 1.5, borderColor: color.onDark },
  shade: { position: 'absolute', backgroundColor: color.scrim },
  above: { bottom: '100%', left: -REACH, right: -REACH, height: REACH },
  below: { top: '100%', left: -REACH, right: -REACH, height: REACH },
  before: { right: '100%', top: 0, bottom: 0, width: REACH },
  after: { left: '100%', top: 0, bottom: 0, width: REACH },
});
