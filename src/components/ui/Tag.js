import { StyleSheet, View } from 'react-native';
import { radius, space, TONES } from '../../constants/tokens';
import { Text } from './Text';

export function Tag({ label, tone = 'neutral' }) {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: wash }]}>
      <Text variant="tag" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
