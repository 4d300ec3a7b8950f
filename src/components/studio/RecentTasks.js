import { useNavigation } from '@react-navigation/native';
import { GOALS } from '../../../supabase/functions/_shared/catalog.js';
import { useSubmission } from '../../stores/submission';
import { useTasks } from '../../stores/tasks';
import { TaskRow } from '../TaskRow';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const SHOWN = 3;

export function RecentTasks() {
  const navigation = useNavigation();
  const tasks = useTasks((state) => state.tasks).slice(0, SHOWN);
  const order = useSubmission(({ submission }) => submission?.order);
  if (tasks.length === 0 && !order) return null;

  const open = (taskId) => () => navigation.navigate('Task', { taskId });
  return (
    <Section label="Recent">
      <Group>
        {order && (
          <Row icon="share" title={GOALS[order.goal].name} detail="Being sent" onPress={open(order.taskId)} />
        )}
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} onPress={open(task.id)} />
        ))}
      </Group>
    </Section>
  );
}
