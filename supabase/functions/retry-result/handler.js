import { z } from 'npm:zod@4.7.3';
import { serve } from '../_shared/http.js';
import { id } from '../_shared/ids.js';
import { rpc } from '../_shared/supabase.js';
import { startTaskRun } from '../_shared/taskRun.js';

serve({ body: z.object({ resultId: id, attempt: z.int32().positive() }) }, async ({ userId, body }) => {
  const reply = await rpc('accept_retry', {
    user_id: userId,
    result_id: body.resultId,
    failed_attempt: body.attempt,
  });
  startTaskRun(reply.task);
  return reply;
});
