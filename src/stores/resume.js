// Which task the app reopens on after it was killed.
import { useEffect } from 'react';
import { isUnfinished } from '../utils/taskState';
import { createSavedStore } from './savedStore';
import { useSubmission } from './submission';
import { allTasks, findTask } from './tasks';

const useOpenTask = createSavedStore('openTask', { taskId: null }, { version: 1 });

/** Remembers the task for as long as its screen is open, so a kill during its downloads returns to it. */
export function useResumePoint(taskId) {
  useEffect(() => {
    useOpenTask.setState({ taskId });
    return () => {
      if (useOpenTask.getState().taskId === taskId) useOpenTask.setState({ taskId: null });
    };
  }, [taskId]);
}

export const taskToResume = () =>
  useSubmission.getState().submission?.order.taskId ??
  (allTasks().find(isUnfinished) ?? findTask(useOpenTask.getState().taskId))?.id;
