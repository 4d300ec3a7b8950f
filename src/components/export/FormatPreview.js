import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { color, shadow } from '../../constants/tokens';
import { Placeholder } from '../ui/Placeholder';

const percent = (part, whole) => `${(100 * part) / whole}%`;

/** The export in small: the same file on the same layout. */
export function FormatPreview({ layout: { width, height, fill, picture }, file }) {
  const shape = { aspectRatio: width / height };
  if (file.status === 'loading') return <Placeholder style={shape} />;
  if (!file.uri) return <View style={[shape, styles.missing]} />;

  return (
    <View testID="format-preview" style={[shape, styles.canvas, { backgroundColor: fill }]}>
      <Image
        source={{ uri: file.uri }}
        cachePolicy="memory"
        contentFit="fill"
        accessibilityLabel=""
        draggable={false}
        style={{
          position: 'absolute',
          left: percent(picture.x, width),
          top: percent(picture.y, height),
          width: percent(picture.width, width),
          height: percent(picture.height, height),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { boxShadow: shadow.raised },
  missing: { backgroundColor: color.border },
});
