import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '../../constants/tokens';
import { Header } from '../ui/Header';
import { LightStatusBar } from '../ui/LightStatusBar';
import { Text } from '../ui/Text';

// On a shorter screen the headline would push the prices out of view.
const HEIGHT_FOR_HEADLINE = 760;

/** The Store's dark ground, with scrolling content over a sticky footer. */
export function StoreFrame({ footer, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <LinearGradient
      colors={[color.deep, color.night]}
      locations={[0.1, 0.85]}
      style={[styles.ground, { paddingBottom: bottom }]}
    >
      <LightStatusBar />
      <Header onDark title="Store" />
      <ScrollView tabIndex={0} indicatorStyle="white" contentContainerStyle={styles.content}>
        {height - top - bottom >= HEIGHT_FOR_HEADLINE && (
          <Text variant="display" ink="onDark" centered style={styles.headline}>
            Clean images, ready to list
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  content: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  headline: { marginTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: color.glass,
  },
});
