import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '../../constants/tokens';
import { Header } from '../ui/Header';
import { LightStatusBar } from '../ui/LightStatusBar';

/** The Store's dark ground, with scrolling content over a sticky footer. */
export function StoreFrame({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[color.deep, color.night]} locations={[0.1, 0.85]} style={styles.ground}>
      <LightStatusBar />
      <Header onDark title="Store" />
      <ScrollView tabIndex={0} indicatorStyle="white" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  content: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
