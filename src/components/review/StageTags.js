// The small dark labels that lie over the pictures.
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { color, radius, space, type } from '../../constants/tokens';
import { Text } from '../ui/Text';

const MAX_TEXT_SCALE = 1.3;
// A text input is the only text that the UI thread can change without a React render.
const LiveText = Animated.createAnimatedComponent(TextInput);

export function PaneTag({ label, side }) {
  return (
    <View style={[styles.tag, { top: space.sm, [side]: space.sm }]}>
      <Text variant="tag" ink="onDark" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

export function ZoomTag({ view }) {
  const showWhenZoomed = useAnimatedStyle(() => ({ opacity: view.get().zoom === 1 ? 0 : 1 }));
  const figure = useAnimatedProps(() => {
    const text = `${view.get().zoom.toFixed(1)}×`;
    return { text, defaultValue: text };
  });

  return (
    <Animated.View style={[styles.tag, styles.zoom, showWhenZoomed]}>
      <LiveText
        testID="zoom"
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        animatedProps={figure}
        style={styles.figure}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: color.overlay,
  },
  zoom: { right: space.sm, bottom: space.sm, paddingHorizontal: 0 },
  figure: { ...type.tag, width: 42, padding: 0, textAlign: 'center', color: color.onDark },
});
