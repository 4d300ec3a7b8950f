import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { color } from '../../constants/tokens';

/** A scrim over the app, closed by a tap outside, Android's back button or Escape. */
export function Overlay({ visible, label, onClose, style, children }) {
  const reducesMotion = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={reducesMotion ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: color.scrim },
});
