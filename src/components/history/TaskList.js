import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useLink } from '../../stores/connection';
import { loadMoreHistory, refreshHistory, useHistory } from '../../stores/history';
import { ConnectionBanner } from '../ConnectionBanner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/useAction';
import { HistoryRow } from './HistoryRow';
import { HistorySkeleton } from './HistorySkeleton';
import { usePaging } from './usePaging';

// Left on, a new task would arrive out of sight above the first row.
const SHOW_NEW_ROWS = { disabled: true };
// The default on phones. A browser's is twice that, which slows opening.
const DRAW_AHEAD = 250;

const idOf = (task) => task.id;

function LoadFailure({ message, onRetry }) {
  return (
    <Notice tone="warning" message={message} style={styles.notice}>
      <Button variant="outline" icon="retry" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

function Top() {
  const hasFailed = useHistory(({ status }) => status === 'failed');
  if (useLink() !== 'ready') return <ConnectionBanner style={styles.notice} />;
  return hasFailed && <LoadFailure message="This list may be out of date." onRetry={refreshHistory} />;
}

function Bottom() {
  const { status, hasMore } = useHistory();
  const isOffline = useLink() === 'offline';
  if (!hasMore) return null;
  if (isOffline)
    return (
      <Notice tone="neutral" message="Older tasks load when you’re back online." style={styles.notice} />
    );
  if (status === 'failed')
    return <LoadFailure message="Older tasks didn’t load." onRetry={loadMoreHistory} />;
  return <HistorySkeleton rows={1} />;
}

export function TaskList({ tasks, questionedId, ...row }) {
  const refresh = useAction(refreshHistory);
  const noteRowsInView = usePaging(tasks.length);

  return (
    <FlashList
      testID="history-list"
      data={tasks}
      keyExtractor={idOf}
      renderItem={({ item }) => <HistoryRow task={item} isInQuestion={item.id === questionedId} {...row} />}
      ListHeaderComponent={Top}
      ListFooterComponent={Bottom}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      drawDistance={DRAW_AHEAD}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      onViewableItemsChanged={noteRowsInView}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginVertical: space.md },
});
