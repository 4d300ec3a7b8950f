-- What the app reads: the account, the poll and History.

create function private.result_json(result public.results) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', result.id,
    'taskId', result.task_id,
    'background', result.background,
    'status', result.status,
    'attempt', result.attempt,
    'stage', result.stage,
    'errorCode', result.error_code,
    'imageKey', result.image_key,
    'previewKey', result.preview_key,
    'thumbnailKey', result.thumbnail_key,
    'width', result.width,
    'height', result.height,
    'frame', result.frame,
    'edgeColor', result.edge_color,
    'checks', result.checks,
    'checklist', coalesce((select items from public.review_checklists where result_id = result.id), '{}')
  );
$$;

create function private.task_json(task public.tasks) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', task.id,
    'goal', task.goal,
    'status', task.status,
    'createdAt', task.created_at,
    'sourceKey', task.source_image_key,
    'sourceThumbnailKey', task.source_thumbnail_key,
    'sourceWidth', task.source_width,
    'sourceHeight', task.source_height,
    'productBox', task.product_box,
    'creditsCharged', coalesce(-sum(l.delta) filter (where l.reason = 'generation'), 0),
    'creditsRefunded', coalesce(sum(l.delta) filter (where l.reason = 'refund'), 0),
    'stalled', private.is_stalled(task),
    'results', (
      select jsonb_agg(private.result_json(r) order by r.ordinal) from public.results r where r.task_id = task.id
    )
  )
  from public.credit_ledger l
  where l.task_id = task.id;
$$;

-- The signed-in seller, with timeouts applied. A token outlives a deleted account, so the profile is checked.
create function private.settled_caller() returns uuid
language plpgsql set search_path = '' as $$
declare
  caller uuid := auth.uid();
begin
  if not exists (select from public.profiles where id = caller) then
    perform private.refuse(401, 'unauthorized', 'This account no longer exists.');
  end if;
  perform private.apply_timeouts(caller);
  return caller;
end;
$$;

create function public.account_summary() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.settled_caller();
begin
  return private.account_json(caller);
end;
$$;

-- The tasks asked for, and every unfinished one.
create function public.poll_tasks(task_ids uuid[] default '{}') returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.settled_caller();
begin
  if cardinality(task_ids) > 100 then
    perform private.refuse(400, 'bad_request', 'Ask for at most 100 tasks at a time.');
  end if;
  return jsonb_build_object(
    'account', private.account_json(caller),
    'tasks', (
      -- Looked up by id first, so that the cost never follows the length of the seller's history.
      with wanted as materialized (
        select t as task from public.tasks t
        where t.id = any (
          task_ids || array(select id from public.tasks where user_id = caller and status <> 'finished')
        )
      )
      select coalesce(jsonb_agg(private.task_json(task) order by (task).created_at desc, (task).id desc), '[]')
      from wanted
      where (task).user_id = caller
    )
  );
end;
$$;

create function public.list_tasks(
  before_created_at timestamptz default null, before_id uuid default null, page_size integer default 20
) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.settled_caller();
begin
  if page_size is null or page_size not between 1 and 100 then
    perform private.refuse(400, 'bad_request', 'A page holds 1 to 100 tasks.');
  end if;
  return jsonb_build_object('tasks', array(
    select private.task_json(t) from public.tasks t
    where t.user_id = caller and (t.created_at, t.id) < (coalesce(before_created_at, 'infinity'), before_id)
    order by t.created_at desc, t.id desc
    limit page_size
  ));
end;
$$;

grant execute on function public.account_summary, public.poll_tasks, public.list_tasks to authenticated;
