import { useCallback, useState } from 'react';
import { NoTasks } from '../components/history/NoTasks';
import { TaskList } from '../components/history/TaskList';
import { TaskRow } from '../components/TaskRow';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { Group } from '../components/ui/Group';
import { Screen } from '../components/ui/Screen';
import { space } from '../constants/tokens';
import { deleteTask, useTasks } from '../stores/tasks';
import { isUnfinished } from '../utils/taskState';

function DeleteDialog({ task, ...dialog }) {
  const refund = isUnfinished(task) ? ' Unfinished results are refunded.' : '';
  return (
    <Dialog
      title="Delete this task?"
      message={`Its photo and results are removed from this device and from Plinth for good.${refund}`}
      confirmLabel="Delete"
      destructive
      onConfirm={() => deleteTask(task.id)}
      {...dialog}
    >
      <Group style={{ marginBottom: space.sm }}>
        <TaskRow task={task} />
      </Group>
    </Dialog>
  );
}

export function HistoryScreen({ navigation }) {
  const tasks = useTasks((state) => state.tasks);
  const [isEditing, setIsEditing] = useState(false);
  // The task outlasts the question, so that the dialog keeps its content while it fades.
  const [question, setQuestion] = useState({ task: null, isOpen: false });
  const open = useCallback((task) => navigation.navigate('Task', { taskId: task.id }), [navigation]);
  const askToDelete = useCallback((task) => setQuestion({ task, isOpen: true }), []);
  const hasTasks = tasks.length > 0;
  if (isEditing && !hasTasks) setIsEditing(false);

  const editButton = (
    <Button
      variant="ghost"
      label={isEditing ? 'Done' : 'Edit'}
      onPress={() => setIsEditing(!isEditing)}
      style={{ marginRight: -space.lg }}
    />
  );

  return (
    <Screen title="History" isTab scrolls={false} action={hasTasks && editButton}>
      {hasTasks ? (
        <TaskList
          tasks={tasks}
          isEditing={isEditing}
          questionedId={question.isOpen ? question.task.id : null}
          onOpen={open}
          onDelete={askToDelete}
        />
      ) : (
        <NoTasks />
      )}
      {question.task && (
        <DeleteDialog
          task={question.task}
          visible={question.isOpen}
          onClose={() => setQuestion({ ...question, isOpen: false })}
        />
      )}
    </Screen>
  );
}
