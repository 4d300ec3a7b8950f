import { z } from 'npm:zod@4.7.3';
import { serve } from '../_shared/http.js';
import { id } from '../_shared/ids.js';
import { inBackground } from '../_shared/inBackground.js';
import { rpc } from '../_shared/supabase.js';
import { sweep, sweepOverdueFolders } from '../_shared/sweep.js';

serve({ body: z.object({ taskId: id }) }, async ({ userId, body }) => {
  await rpc('delete_task', { user_id: userId, task_id: body.taskId });
  await sweep({ userId });
  inBackground(sweepOverdueFolders());
});
