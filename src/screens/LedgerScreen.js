import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LedgerRow, LoadingRows } from '../components/account/LedgerRow';
import { useLedger } from '../components/account/useLedger';
import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';
import { Screen } from '../components/ui/Screen';
import { ERROR_WORDING } from '../constants/errorWording';
import { color, space } from '../constants/tokens';

const Hairline = () => <View style={styles.hairline} />;

export function LedgerScreen() {
  const { entries, status, loadMore } = useLedger();
  const { bottom } = useSafeAreaInsets();
  const hasEntries = entries.length > 0;

  const ending = {
    loading: <LoadingRows count={hasEntries ? 1 : 6} />,
    failed: (
      <Message
        icon="offline"
        title={hasEntries ? 'The rest didn’t load' : 'The ledger didn’t load'}
        detail={ERROR_WORDING.unreachable}
      >
        <Button variant="outline" label="Try again" onPress={loadMore} />
      </Message>
    ),
  }[status];

  return (
    <Screen title="Credit ledger" scrolls={false}>
      {hasEntries ? (
        <FlashList
          tabIndex={0}
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LedgerRow entry={item} />}
          ItemSeparatorComponent={Hairline}
          ListFooterComponent={ending}
          onEndReached={() => status === 'hasMore' && loadMore()}
          contentContainerStyle={{ paddingBottom: bottom + space.lg }}
        />
      ) : (
        ending
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hairline: { height: 1, marginHorizontal: space.gutter, backgroundColor: color.border },
});
