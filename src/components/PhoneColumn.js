import { StyleSheet, View } from 'react-native';
import { color, size } from '../constants/tokens';

/** Holds the app to a phone's width on tablets and desktop browsers. */
export function PhoneColumn({ children }) {
  return (
    <View style={styles.surround}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: color.border },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden', backgroundColor: color.page },
});
