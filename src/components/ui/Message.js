import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills a screen that is empty or has failed. Its children say what to do next. */
export function Message({ icon, picture, title, detail, children }) {
  return (
    <View style={styles.message}>
      {picture ?? (
        <View style={styles.disc}>
          <Icon name={icon} size={32} color={color.primary} />
        </View>
      )}
      <Text variant="title" role="heading" aria-level={2} centered style={styles.title}>
        {title}
      </Text>
      <Text ink="textMuted" centered style={styles.detail}>
        {detail}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  disc: { padding: space.gutter, borderRadius: radius.round, backgroundColor: color.primaryWash },
  title: { marginTop: space.sm },
  detail: { maxWidth: 300, marginBottom: space.sm },
});
