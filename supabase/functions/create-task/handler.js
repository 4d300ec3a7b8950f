import { costOf, CREDITS_PER_BACKGROUND } from '../_shared/catalog.js';
import { StepFailure } from '../_shared/generator/stepFailure.js';
import { serve } from '../_shared/http.js';
import { inBackground } from '../_shared/inBackground.js';
import { Refusal } from '../_shared/refusal.js';
import { rpc } from '../_shared/supabase.js';
import { sweep, sweepOverdueFolders } from '../_shared/sweep.js';
import { startTaskRun } from '../_shared/taskRun.js';
import { prepareSource } from './prepareSource.js';
import { taskRequest } from './request.js';

async function accept(userId, { taskId, goal, backgrounds, productBox }) {
  const ids = { user_id: userId, task_id: taskId };
  const screen = () => rpc('screen_task', { ...ids, cost: costOf(backgrounds) });
  const earlier = await screen();
  if (earlier) return earlier;

  const source = await prepareSource({ userId, taskId }).catch(async (error) => {
    if (error instanceof StepFailure) {
      await rpc('discard_upload', ids);
      await sweep({ userId, taskId });
      throw new Refusal(422, error.code, error.message);
    }
    // If the upload was deleted in the meantime, this refuses and says so.
    await screen();
    throw error;
  });
  const choices = { goal, backgrounds, product_box: productBox };
  return rpc('accept_task', { ...ids, ...choices, source, cost_each: CREDITS_PER_BACKGROUND });
}

serve({ body: taskRequest }, async ({ userId, body }) => {
  if (!body.rightsConfirmed) {
    throw new Refusal(400, 'rights_not_confirmed', 'Confirm that you own this photo or may use it.');
  }
  const reply = await accept(userId, body);
  startTaskRun(reply.task);
  inBackground(sweepOverdueFolders());
  return reply;
});
