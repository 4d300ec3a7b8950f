import { StyleSheet } from 'react-native';
import { color, radius, space } from '../../constants/tokens';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const MAIN = { fill: color.primary, ink: 'onDark', detailInk: 'onDark' };
const OTHER = { fill: color.primaryWash, ink: 'deep', detailInk: 'textOnWash' };

/** A large button for a place that a photo can come from. */
export function SourceTile({ icon, label, detail, isMain, ...props }) {
  const { fill, ink, detailInk } = isMain ? MAIN : OTHER;
  return (
    <Tappable aria-label={label} style={[styles.tile, { backgroundColor: fill }]} {...props}>
      <Icon name={icon} size={32} weight={1.5} color={color[ink]} />
      <Text variant="title" ink={ink} style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" ink={detailInk}>
        {detail}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: space.lg, borderRadius: radius.card },
  label: { marginTop: space.lg },
});
