// What only a phone does. The rest of History is tested in the browser.
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import * as tasksApi from '../../services/tasksApi';
import { useTasks } from '../../stores/tasks';
import { HistoryScreen } from '../HistoryScreen';

jest.mock('../../services/tasksApi');

const taskOf = (goal, createdAt) => ({ id: goal, goal, createdAt, status: 'finished', results: [] });
const OLDER = taskOf('marketplace', '2027-01-01T10:00:00+00:00');
const NEWER = taskOf('catalog', '2027-01-02T10:00:00+00:00');

async function openHistory() {
  useTasks.setState({ tasks: [OLDER] });
  render(<HistoryScreen />, { wrapper: NavigationContainer });
  return screen.findByRole('button', { name: /Marketplace/ });
}

test('pulling the list fetches new tasks, and spins until they are there', async () => {
  await openHistory();
  tasksApi.listTasks.mockResolvedValue({ tasks: [NEWER, OLDER] });
  const spinner = () => screen.UNSAFE_getByType(RefreshControl);

  fireEvent(spinner(), 'refresh');
  expect(spinner().props.refreshing).toBe(true);
  await screen.findByText('Catalog & social');
  await waitFor(() => expect(spinner().props.refreshing).toBe(false));
});

test('a screen reader’s Delete action asks first', async () => {
  fireEvent(await openHistory(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(await screen.findByText('Delete this task?')).toBeOnTheScreen();
  expect(tasksApi.deleteTask).not.toHaveBeenCalled();
});
