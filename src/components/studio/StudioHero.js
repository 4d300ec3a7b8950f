import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HERO_PICTURE } from '../../constants/samplePictures';
import { color, radius, space } from '../../constants/tokens';
import { Text } from '../ui/Text';

const HEIGHT = { full: 280, compact: 176 };
// Keeps the top of the product visible when the compact height crops the picture.
const PICTURE_POSITION = { top: '30%', left: '50%' };

/** Compact once a photo is chosen, which leaves the room to that photo. */
export function StudioHero({ compact }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: top, minHeight: top + HEIGHT[compact ? 'compact' : 'full'] }]}>
      <Image
        source={HERO_PICTURE}
        accessibilityLabel=""
        contentPosition={PICTURE_POSITION}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="hero" ink="onDark" role="heading" allowFontScaling={false}>
        Plinth
      </Text>
      <Text variant="headline" ink="onDarkMuted" maxFontSizeMultiplier={1.3} style={styles.tagline}>
        New backgrounds. Your own product.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingBottom: radius.panel,
    backgroundColor: color.deep,
  },
  tagline: { maxWidth: 150 },
});
