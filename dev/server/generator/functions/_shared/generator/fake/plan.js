import { rpc } from '../../supabase.js';

export const planOf = (taskId) => rpc('dev_generator_plan', { task_id: taskId });
