import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { Placeholder } from '../ui/Placeholder';

export function HistorySkeleton({ rows }) {
  return (
    <View accessible role="progressbar" aria-label="Loading tasks" style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <Placeholder style={styles.thumbnail} />
          <View style={styles.words}>
            <Placeholder style={{ width: '70%', height: 14 }} />
            <Placeholder style={{ width: '50%', height: 10 }} />
            <Placeholder style={{ width: '25%', height: 10 }} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  thumbnail: { width: 60, height: 60, borderRadius: radius.tile },
  words: { flex: 1, gap: space.sm },
});
