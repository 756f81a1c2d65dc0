create schema if not exists staff;
--> statement-breakpoint
create view staff.mail as
select
  member.member_no, delivery.kind,
  case
    when delivery.state = 'waiting' and delivery.cause in ('deferred', 'relay_unavailable') then 'retrying'
    else delivery.state
  end as state,
  case
    when delivery.state <> 'waiting' then delivery.cause
    when member.status = 'suspended' then 'suspended'
    when not exists (select from sessions where sessions.account_id = member.account_id) then 'signed_out'
    else delivery.cause
  end as cause,
  delivery.at, delivery.attempts
from mail_deliveries delivery
join members member using (account_id);
--> statement-breakpoint
comment on view staff.mail is 'One row a service e-mail. "at" is when it is due, or when it came to its state.';
--> statement-breakpoint
create view staff.mail_waiting as
select * from staff.mail where state in ('waiting', 'retrying', 'sending') order by at;
--> statement-breakpoint
comment on view staff.mail_waiting is 'Service e-mails that have yet to go, the earliest first.';
--> statement-breakpoint
create view staff.mail_problems as
select * from staff.mail where state in ('failed', 'unconfirmed', 'missed') order by at desc;
--> statement-breakpoint
comment on view staff.mail_problems is 'Service e-mails that failed, are unconfirmed or were missed, newest first.';
--> statement-breakpoint
create view staff.mail_job as
select
  last_run.started_at as last_run_started_at, last_run.finished_at as last_run_finished_at,
  last_run.sent as last_run_sent, last_run.relay_fault,
  (select max(seen_at) from mail_runs) as last_seen_at,
  (select count(*)::int from mail_deliveries delivery join members member using (account_id)
   where delivery.state = 'waiting' and delivery.run_id is null and delivery.at < now() - interval '1 minute'
     and member.status = 'active' and exists (select from sessions where sessions.account_id = member.account_id)
  ) as overdue
from (select) as one_row
left join (select * from mail_runs where finished_at is not null order by finished_at desc limit 1) last_run on true;
--> statement-breakpoint
comment on view staff.mail_job is 'The last run of the service e-mail job, and how many messages are over a minute late.';
--> statement-breakpoint
create function staff.hold_mail_after_restore(lost_until timestamptz default now()) returns integer
language sql security definer set search_path = public, pg_temp as $$
  with held as (
    update mail_deliveries set state = 'unconfirmed', cause = null, run_id = null
    where state in ('waiting', 'sending') and at <= lost_until
    returning 1)
  select count(*)::int from held
$$;
--> statement-breakpoint
revoke execute on function staff.hold_mail_after_restore from public;
--> statement-breakpoint
comment on function staff.hold_mail_after_restore is
  'After a restore and before the server starts: marks what fell due until then as unconfirmed, so that it does not go twice.';
