import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { color, space } from '../../constants/tokens';
import { formatMoment } from '../../utils/wording';
import { TaskRow } from '../TaskRow';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

const renderDeleteSign = () => (
  <View aria-hidden style={styles.sign}>
    <Icon name="trash" color={color.onDark} />
    <Text variant="tag" ink="onDark">
      Delete
    </Text>
  </View>
);

/** A swipe asks to delete the task, and the row stays open for as long as `isInQuestion`. */
export const HistoryRow = memo(function HistoryRow({ task, isEditing, isInQuestion, onOpen, onDelete }) {
  const swipeable = useRef(null);
  // A swipe with a mouse also ends in a click.
  const wasSwiped = useRef(false);
  const askToDelete = () => onDelete(task);

  useEffect(() => {
    const row = swipeable.current;
    return isInQuestion ? () => row.close() : undefined;
  }, [isInQuestion]);

  return (
    <Swipeable
      ref={swipeable}
      testID="history-row"
      overshootRight={false}
      renderRightActions={renderDeleteSign}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => (wasSwiped.current = false)}
      containerStyle={styles.ruled}
      childrenContainerStyle={styles.face}
    >
      <TaskRow
        task={task}
        trailing={isEditing ? false : undefined}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={askToDelete}
        onPress={() => !wasSwiped.current && onOpen(task)}
        style={styles.task}
      />
      {isEditing && (
        <Button
          variant="icon"
          icon="trash"
          label={`Delete the task of ${formatMoment(task.createdAt)}`}
          onPress={askToDelete}
        />
      )}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderBottomColor: color.border },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    backgroundColor: color.page,
  },
  task: { flex: 1, paddingHorizontal: 0 },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    backgroundColor: color.danger,
  },
});
