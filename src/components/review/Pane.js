import { Image } from 'expo-image';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { color } from '../../constants/tokens';
import { resultCorner } from '../../utils/viewerGeometry';

// Layout rounds to whole pixels, and 8× would magnify the error. So a picture is laid out at its own
// pixel size and placed by a transform, which is exact.
function placed({ width, height }, rect) {
  const points = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
  const transform = [{ translateX: rect.x }, { translateY: rect.y }, { scale: rect.width / points.width }];
  return { ...points, transform };
}

/** One picture, lying at `rect` of the stage and seen through the camera's `view`. */
export function Pane({ stage, view, picture, rect, style, children }) {
  const followCamera = useAnimatedStyle(() => {
    const { x, y } = resultCorner(stage, view.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: view.get().zoom }] };
  });
  const cropToResult = useAnimatedStyle(() => ({ overflow: view.get().zoom < 1 ? 'visible' : 'hidden' }));
  const { width, height } = stage.fit;

  return (
    <View style={[styles.pane, stage.pane, style]}>
      <Animated.View
        testID="pane-content"
        style={[styles.layer, { width, height }, followCamera, cropToResult]}
      >
        <View style={[styles.layer, placed(picture, rect)]}>
          <Image
            source={{ uri: picture.uri }}
            allowDownscaling={false}
            // Two full-size bitmaps would push every thumbnail out of the memory cache.
            cachePolicy="none"
            contentFit="fill"
            loading="eager"
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            draggable={false}
            onError={picture.onError}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', overflow: 'hidden', backgroundColor: color.surfaceStrong },
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
