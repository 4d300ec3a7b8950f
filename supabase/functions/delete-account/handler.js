import { z } from 'npm:zod@4.7.3';
import { serve } from '../_shared/http.js';
import { inBackground } from '../_shared/inBackground.js';
import { rpc } from '../_shared/supabase.js';
import { sweep } from '../_shared/sweep.js';

serve({ body: z.object({}) }, async ({ userId }) => {
  await rpc('empty_account', { user_id: userId });
  await sweep({ userId });
  await rpc('delete_account', { user_id: userId });
  // A worker or another device may have stored a file since the first sweep.
  inBackground(sweep({ userId }));
});
