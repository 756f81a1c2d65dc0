-- What company staff work with. The functions run as the tables' owner, so the staff role needs no right to any table.
create schema staff;

create function staff.today() returns date language sql stable as $$
  select (now() at time zone 'UTC' + interval '9 hours')::date
$$;

create function staff.issue_qr(
  name text,
  death_date date,
  reading text default null,
  posthumous_name text default null,
  birth_date date default null,
  services jsonb default '[]',
  expires_at date default staff.today() + 365
) returns text language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
declare
  -- One UUID holds only 122 random bits.
  new_code text := left(encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'hex'), 32);
begin
  if death_date > staff.today() then
    raise exception 'The death date may not be in the future.';
  end if;
  if jsonb_typeof(services) <> 'array' or exists (
    select from jsonb_array_elements(services) service
    where jsonb_typeof(service) <> 'object' or service - '{title,date,venue}'::text[] <> '{}'
  ) then
    raise exception 'Give services as [{"title": "…", "date": "YYYY-MM-DD", "venue": "…"}].';
  end if;

  insert into public.qr_codes (code, expires_at) values (new_code, expires_at);
  insert into public.qr_people (code, name, reading, posthumous_name, birth_date, death_date)
  values (new_code, name, nullif(reading, ''), nullif(posthumous_name, ''), birth_date, death_date);
  insert into public.qr_services (code, position, title, date, venue)
  select new_code, position, service ->> 'title', (service ->> 'date')::date, nullif(service ->> 'venue', '')
  from jsonb_array_elements(services) with ordinality as listed (service, position);

  if exists (select from public.qr_services where code = new_code and date < death_date) then
    raise exception 'A service may not be before the death date.';
  end if;
  return new_code;
end $$;

create function staff.reset_qr(code text) returns date
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
declare
  wanted text := lower(trim(code));
  good_through date;
begin
  update public.qr_codes issued
  set redeemed_at = null, redeemed_by = null, expires_at = greatest(expires_at, staff.today() + 30)
  where issued.code = wanted
  returning expires_at into good_through;
  if not found then
    raise exception 'There is no such code.';
  end if;
  update public.qr_people person set deceased_id = null where person.code = wanted;
  if not found then
    raise exception 'The details behind this code have been erased. Issue a new code.';
  end if;
  return good_through;
end $$;

create function staff.publish_announcement(title text, body text, published_at timestamptz default now()) returns uuid
language sql security definer set search_path = pg_catalog, pg_temp as $$
  insert into public.announcements (title, body, published_at) values (title, body, published_at) returning id
$$;

create function staff.publish_coupon(
  shop_name text,
  offer text,
  code text,
  valid_to date,
  valid_from date default null
) returns uuid language sql security definer set search_path = pg_catalog, pg_temp as $$
  insert into public.coupons (shop_name, offer, code, valid_from, valid_to)
  values (shop_name, offer, code, coalesce(valid_from, least(staff.today(), valid_to)), valid_to)
  returning id
$$;

create function staff.suspend_member(member_no text, suspended boolean default true) returns text
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
declare
  new_status text := case when suspended then 'suspended' else 'active' end;
begin
  update public.members set status = new_status where members.member_no = trim(suspend_member.member_no);
  if not found then
    raise exception 'There is no member with this number.';
  end if;
  return new_status;
end $$;

create view staff.members as
select member_no, full_name, reading, email, phone, birth_date, status, consent_at, created_at as joined_at
from members join accounts on accounts.id = members.account_id;

create view staff.qr_codes as
select
  code,
  case when redeemed_at is not null then 'used' when expires_at < staff.today() then 'expired' else 'unused' end as state,
  name,
  death_date,
  issued_at,
  expires_at,
  redeemed_at
from qr_codes left join qr_people using (code);

create view staff.announcements as select id, title, body, published_at from announcements;

create view staff.coupons as select id, shop_name, offer, code, valid_from, valid_to from coupons;

-- A deleted account takes with it the details behind the codes that it used, also before it signed in.
create function forget_qr_people_of_account() returns trigger language plpgsql as $$
begin
  delete from public.qr_people where code in (
    select code from public.qr_codes where redeemed_by = old.id
    union all
    select person.code from public.records
    join public.qr_people person on person.code = data ->> 'sourceCode' and person.deceased_id::text = records.id
    where account_id = old.id and kind = 'deceased'
  );
  return old;
end $$;

create trigger forget_qr_people before delete on accounts for each row execute function forget_qr_people_of_account();

-- A procedure, so that an owner who may not create roles can call it once an administrator has made this one.
create procedure grant_staff_access() language plpgsql as $$
begin
  grant usage on schema staff to memorial_staff;
  grant execute on function
    staff.today, staff.issue_qr, staff.reset_qr, staff.publish_announcement, staff.publish_coupon, staff.suspend_member
  to memorial_staff;
  grant select on all tables in schema staff to memorial_staff;
  grant update, delete on staff.announcements, staff.coupons to memorial_staff;
  alter default privileges in schema staff grant select on tables to memorial_staff;
end $$;

revoke execute on all functions in schema staff from public;

do $$
begin
  begin
    create role memorial_staff nologin;
  exception
    -- Roles belong to the whole cluster: another database may have made it, even at this moment.
    when duplicate_object or unique_violation or insufficient_privilege then null;
  end;
  if exists (select from pg_roles where rolname = 'memorial_staff') then
    call grant_staff_access();
  end if;
end $$;
