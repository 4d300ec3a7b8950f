import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space } from '../../constants/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A pill that chooses one of `options`, given as `{ value: label }`. */
export function Toggle({ label, options, value, onChange, onDark, style }) {
  const restingInk = onDark ? 'onDark' : 'textOnWash';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onDark && styles.glass, style]}>
      {Object.entries(options).map(([option, optionLabel]) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Text variant="headline" centered ink={option === value ? 'text' : restingInk}>
            {optionLabel}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: color.surfaceStrong,
  },
  glass: { backgroundColor: color.glass },
  option: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: color.page, boxShadow: shadow.raised },
});
