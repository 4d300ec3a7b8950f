import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../constants/tokens';
import { describeEntitlement } from '../../utils/describeEntitlement';
import { counted } from '../../utils/wording';
import { Text } from '../ui/Text';

/** What the seller has now: the entitlement and the balance. */
export function StandingCard({ account }) {
  const { title, detail } = describeEntitlement(account);
  return (
    <View accessible style={styles.card}>
      <View style={styles.line}>
        <Text variant="headline" ink="onDark">
          {title}
        </Text>
        <Text variant="headline" ink="onDark">
          {counted(account.creditBalance, 'credit')} left
        </Text>
      </View>
      <Text variant="caption" ink="onDarkMuted">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.glassBorder,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
