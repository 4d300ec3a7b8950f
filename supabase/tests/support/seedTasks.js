import { sql } from './backend.js';

/**
 * Gives a seller `count` finished tasks, an hour apart, each with two done results and paid for in the ledger.
 * The balance stays as it was. The rows name files that do not exist.
 */
export const seedTasks = (userId, count) => sql`
  with new_tasks as (
    insert into tasks (id, user_id, goal, status, credits_charged, rights_confirmed, created_at,
                       source_image_key, source_thumbnail_key, source_width, source_height)
    select id, user_id, 'marketplace', 'finished', 2, true, now() - make_interval(hours => age),
           concat_ws('/', user_id, id, 'source.jpg'), concat_ws('/', user_id, id, 'thumbnail.jpg'), 800, 600
    from (select gen_random_uuid() as id, ${userId}::uuid as user_id, age
          from generate_series(1, ${count}::integer) age) seeds
    returning id, user_id, created_at
  ), new_results as (
    insert into results (task_id, user_id, ordinal, background, status, cost, width, height, edge_color,
                         frame, checks, image_key, preview_key, thumbnail_key, accepted_at, started_at, finished_at)
    select id, user_id, ordinal, background, 'done', 1, 2000, 2000, '#ffffff',
           '{"x": 216, "y": 116, "width": 368, "height": 368}',
           '{"areaDifference": 0, "pixelDifference": 0, "borderWhite": 1, "fill": 0.87, "items": 1,
             "touchesEdge": false, "enlargement": 5.4, "confidence": 1}',
           concat_ws('/', user_id, id, background, 'image.jpg'), concat_ws('/', user_id, id, background, 'image.jpg'),
           concat_ws('/', user_id, id, background, 'thumbnail.jpg'), created_at, created_at, created_at
    from new_tasks, unnest('{white_studio,soft_shadow}'::background[]) with ordinality chosen (background, ordinal)
  )
  insert into credit_ledger (user_id, delta, reason, ref_id, task_id, at)
  select user_id, -2, 'generation'::ledger_reason, id::text, id, created_at from new_tasks
  union all
  select user_id, 2 * count(*), 'starter', gen_random_uuid()::text, null, min(created_at) - interval '1 hour'
  from new_tasks group by user_id`;
