import { ConnectionBanner } from '../components/ConnectionBanner';
import { AcceptedTask } from '../components/task/AcceptedTask';
import { SendingTask } from '../components/task/SendingTask';
import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';
import { Screen } from '../components/ui/Screen';
import { useResumePoint } from '../stores/resume';
import { useSubmission } from '../stores/submission';
import { useTask } from '../stores/tasks';

export function TaskScreen({ navigation, route }) {
  const { taskId } = route.params;
  const task = useTask(taskId);
  const { submission, refusal } = useSubmission();
  useResumePoint(taskId);

  function body() {
    if (task) return <AcceptedTask task={task} />;
    if (submission?.order.taskId === taskId) return <SendingTask submission={submission} />;
    const wording =
      refusal?.taskId === taskId
        ? {
            title: 'The task didn’t start',
            detail: `${refusal.message} Nothing was charged. (${refusal.code})`,
          }
        : { title: 'This task is gone', detail: 'It was canceled or deleted.' };
    return (
      <Message icon="warning" {...wording}>
        <Button label="Back to Studio" onPress={() => navigation.popTo('Tabs', { screen: 'Studio' })} />
      </Message>
    );
  }

  return (
    <Screen title="Task">
      <ConnectionBanner />
      {body()}
    </Screen>
  );
}
