import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '../../constants/tokens';
import { Header } from './Header';

/** A header, scrolling content and a sticky footer, clear of the system bars and the keyboard. */
export function Screen({ footer, scrolls = true, children, ...header }) {
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const bottom = header.isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  fixed: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
});
