import { StyleSheet, View } from 'react-native';
import { color, radius, shadow } from '../../constants/tokens';

const DIAMETER = 20;
const ENDS = ['0%', '100%'];

export function CornerHandles() {
  return ENDS.flatMap((top) =>
    ENDS.map((left) => <View key={top + left} style={[styles.handle, { top, left }]} />),
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: color.page,
    backgroundColor: color.primary,
    boxShadow: shadow.raised,
  },
});
