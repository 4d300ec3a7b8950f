import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Checkbox({ label, detail, checked, onToggle, style, ...props }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.row, style]}
      {...props}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="tick" size={16} color={color.onDark} weight={3} />}
      </View>
      <View style={styles.words}>
        <Text variant={detail ? 'headline' : 'body'}>{label}</Text>
        {detail && (
          <Text variant="caption" ink="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: color.borderStrong,
    backgroundColor: color.page,
  },
  ticked: { backgroundColor: color.primary, borderColor: color.primary },
  words: { flex: 1 },
});
