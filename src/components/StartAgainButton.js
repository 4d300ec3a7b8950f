import { useNavigation } from '@react-navigation/native';
import { startAgainFrom } from '../stores/draft';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';
import { useAction } from './ui/useAction';

/** Begins a new task from this task's photo, at the step where the product is marked. */
export function StartAgainButton({ task }) {
  const navigation = useNavigation();
  const start = useAction(async () => {
    await startAgainFrom(task);
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'MarkProduct' }] });
  });

  return (
    <>
      {start.error && <Notice tone="danger" message={start.error.message} />}
      <Button
        variant="ghost"
        icon="mark"
        label="Start again and mark the product"
        busy={start.isBusy}
        onPress={start.run}
      />
    </>
  );
}
