import { StyleSheet, View } from 'react-native';
import { color, radius, size, space, TONES } from '../../constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** An icon tile or `leading`, a title over a gray line, then `trailing` or, if it can be tapped, a chevron. */
export function Row({ icon, tone = 'info', leading, title, detail, trailing, style, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  const { ink, wash } = TONES[props.disabled ? 'neutral' : tone];
  return (
    <Frame style={[styles.row, style]} {...props}>
      {leading}
      {icon && (
        <View style={[styles.tile, { backgroundColor: wash }]}>
          <Icon name={icon} size={18} color={ink} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="headline" ink={props.disabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" ink="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (props.onPress && <Icon name="forward" size={16} color={color.textMuted} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.bar, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: space.xxs },
});
