import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { color } from '../constants/tokens';
import { useStoredImage } from '../stores/useStoredImage';
import { Icon } from './ui/Icon';
import { Placeholder } from './ui/Placeholder';

/** Shows a picture named by utils/storedImages. Without a label it is decoration. */
export function StoredImage({ image, label = '', fit = 'cover', style }) {
  const { uri, status } = useStoredImage(image);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={image.name}
          // A second copy on disk would outlive a deleted task.
          cachePolicy="memory"
          contentFit={fit}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && status === 'loading' && <Placeholder style={StyleSheet.absoluteFill} />}
      {!uri && status === 'failed' && <Icon name="picture" color={color.borderStrong} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: color.surfaceStrong,
  },
});
