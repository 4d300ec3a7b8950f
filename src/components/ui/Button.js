import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '../../constants/tokens';
import { Icon } from './Icon';
import { Loader } from './Loader';
import { Tappable } from './Tappable';
import { Text } from './Text';

const FILLED_OFF = { fill: color.surfaceStrong, edge: color.surfaceStrong, ink: color.textOnWash };
const BARE_OFF = { fill: color.clear, edge: color.clear, ink: color.borderStrong };

const VARIANTS = {
  solid: { fill: color.primary, edge: color.primary, ink: color.onDark, off: FILLED_OFF },
  outline: { fill: color.page, edge: color.primary, ink: color.primary, off: FILLED_OFF },
  ghost: { fill: color.clear, edge: color.clear, ink: color.primary, off: BARE_OFF },
  destructive: { fill: color.dangerWash, edge: color.dangerWash, ink: color.danger, off: FILLED_OFF },
  icon: { fill: color.surfaceStrong, edge: color.clear, ink: color.text, off: BARE_OFF, isRound: true },
  ghostOnDark: { fill: color.clear, edge: color.clear, ink: color.onDark, off: BARE_OFF },
  iconOnDark: { fill: color.glass, edge: color.clear, ink: color.onDark, off: BARE_OFF, isRound: true },
};

/** The icon variants show no text, and give `label` to screen readers. */
export function Button({ variant = 'solid', label, icon, large, busy, disabled, style, ...props }) {
  const { isRound, off } = VARIANTS[variant];
  const { fill, edge, ink } = disabled ? off : VARIANTS[variant];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        isRound ? styles.round : styles.pill,
        large && styles.large,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy ? <Loader size={20} color={ink} /> : icon && <Icon name={icon} color={ink} />}
      {!isRound && (
        <Text variant="headline" centered style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.round,
    borderWidth: 1.5,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  round: { width: size.target, height: size.target },
  large: { minHeight: size.bar },
  label: { flexShrink: 1 },
});
