create schema if not exists staff;
--> statement-breakpoint
create view staff.fault_reports as
select
  report.received_at, report.happened_at, member.member_no, report.install_id,
  report.code, report.error_class, report.refusal, report.screen,
  report.app_version, report.os, report.os_version,
  array_to_string(report.trail, ' ') as trail,
  array_to_string(report.frames, ' ') as stack
from fault_reports report
join reporting_installs install on install.id = report.install_id
left join members member on member.account_id = install.account_id
order by report.received_at desc;
--> statement-breakpoint
comment on view staff.fault_reports is 'Each fault report of the last 90 days, newest first.';
--> statement-breakpoint
create view staff.faults as
select
  code, error_class, refusal, app_version, os,
  count(distinct install_id)::int as installs,
  count(*)::int as reports,
  min(received_at) as first_seen,
  max(received_at) as last_seen,
  string_agg(distinct screen, ' ') as screens,
  (array_agg(array_to_string(trail, ' ') order by received_at desc))[1] as last_trail,
  (array_agg(array_to_string(frames, ' ') order by received_at desc))[1] as last_stack
from fault_reports
-- The top frame alone is often a library's, shared by unrelated faults.
group by code, error_class, refusal, frames[1:3], app_version, os
order by installs desc, last_seen desc;
--> statement-breakpoint
comment on view staff.faults is 'Fault reports grouped by cause and version, the most widespread first.';
