/** The navigation state that shows a task, with only the tabs behind it. */
export const stackWithTask = (taskId) => ({
  index: 1,
  routes: [{ name: 'Tabs' }, { name: 'Task', params: { taskId } }],
});
