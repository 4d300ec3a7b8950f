import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space } from '../../constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A pill that chooses one of `options`, given as `{ value: label }`. `icons` show in place of the labels. */
export function Toggle({ label, options, icons, value, onChange, onDark, style }) {
  const restingInk = onDark ? 'onDark' : 'textOnWash';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onDark && styles.glass, style]}>
      {Object.entries(options).map(([option, optionLabel]) => {
        const isChosen = option === value;
        const ink = isChosen ? 'text' : restingInk;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-label={optionLabel}
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            {icons ? (
              <Icon name={icons[option]} color={color[ink]} />
            ) : (
              <Text variant="headline" centered ink={ink}>
                {optionLabel}
              </Text>
            )}
          </Tappable>
        );
      })}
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
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: color.page, boxShadow: shadow.raised },
});
