import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A card that, once chosen, has a 2-point border and a tick overhanging its corner. */
export function ChoiceCard({ role = 'radio', chosen, style, children, ...props }) {
  return (
    <Tappable role={role} aria-checked={chosen} style={[styles.card, style]} {...props}>
      {children}
      {chosen && (
        <>
          <View style={styles.outline} />
          <View style={styles.tick}>
            <Icon name="tick" size={14} color={color.onDark} weight={3.2} />
          </View>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: color.border, borderRadius: radius.card },
  outline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: color.primary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    top: -9,
    right: -9,
    padding: 5,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: color.page,
    backgroundColor: color.primary,
  },
});
