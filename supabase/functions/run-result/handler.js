import { z } from 'npm:zod@4.7.3';
import { serve } from '../_shared/http.js';
import { id } from '../_shared/ids.js';
import { Refusal } from '../_shared/refusal.js';
import { rpc, supabase } from '../_shared/supabase.js';
import { runStep } from './runStep.js';

async function requireOwner(userId, taskId) {
  const { data } = await supabase
    .from('tasks')
    .select('id')
    .match({ id: taskId, user_id: userId })
    .throwOnError();
  if (data.length === 0) throw new Refusal(404, 'not_found', 'This task no longer exists.');
}

serve({ body: z.object({ taskId: id }), allowServer: true }, async ({ userId, body: { taskId } }) => {
  if (userId) await requireOwner(userId, taskId);
  const lease = await rpc('claim_step', { task_id: taskId });
  if (lease) await runStep(lease);
});
