import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/tokens';
import { formatMoment } from '../../utils/wording';
import { Placeholder } from '../ui/Placeholder';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const REASONS = {
  starter: { title: 'Starter credits', icon: 'plinth' },
  subscription_cycle: { title: 'Plan credits', icon: 'sparkle' },
  pack: { title: 'Pack bought', icon: 'credit' },
  generation: { title: 'Generation', icon: 'picture', tone: 'neutral' },
  refund: { title: 'Refund', icon: 'retry', tone: 'success' },
};

export function LedgerRow({ entry: { reason, delta, at } }) {
  const amount = (
    <Text variant="headline" ink={delta > 0 ? 'success' : 'text'}>
      {delta > 0 ? `+${delta}` : `−${-delta}`}
    </Text>
  );
  return (
    <Row accessible {...REASONS[reason]} detail={formatMoment(at)} trailing={amount} style={styles.row} />
  );
}

export function LoadingRows({ count }) {
  return (
    <View accessible role="progressbar" aria-label="Loading the ledger">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.row, styles.loading]}>
          <Placeholder style={styles.tile} />
          <Placeholder style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter },
  loading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  tile: { width: size.iconTile, height: size.iconTile, borderRadius: radius.tile },
  line: { width: '45%', height: 14 },
});
