import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../constants/tokens';
import { counted } from '../utils/wording';
import { Button } from './ui/Button';
import { Text } from './ui/Text';

export function GenerateBar({ count, limit, cost, balance, ...button }) {
  return (
    <View style={styles.bar}>
      <View style={styles.figures}>
        <Text variant="headline" maxFontSizeMultiplier={1.4}>
          {count}/{limit} · {counted(cost, 'credit')}
        </Text>
        {balance !== null && (
          <Text variant="caption" ink="textOnWash" maxFontSizeMultiplier={1.4}>
            Balance: {counted(balance, 'credit')}
          </Text>
        )}
      </View>
      <Button icon="sparkle" label="Generate" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 5,
    paddingLeft: space.gutter,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.border,
  },
  figures: { flex: 1 },
});
