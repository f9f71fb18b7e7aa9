export const discovery = `
-- What the nearby search needs of each active, onboarded member. Only the triggers below write it.
create table discoverable_members (
  member_id uuid primary key references profiles on delete cascade,
  -- Long past for a public member, since a null would slow the scan of every index entry.
  private_until timestamptz not null,
  birthdate date not null,
  identity_bit smallint not null,
  interest_mask smallint not null,
  -- Bands of latitude 8 and 32 cells high, in which the indexes run from west to east.
  strip smallint not null,
  wide_strip smallint not null,
  -- Those born in the same 1,024 days.
  cohort smallint not null,
  lat_cell smallint not null,
  lng_cell smallint not null,
  completeness smallint not null
);
create index discoverable_by_place
  on discoverable_members (identity_bit, strip, lng_cell, lat_cell, birthdate)
  include (interest_mask, completeness, member_id, private_until);
-- For a narrow range of ages, which would otherwise pass over most of what it scans.
create index discoverable_by_cohort
  on discoverable_members (identity_bit, cohort, wide_strip, lng_cell, lat_cell, birthdate)
  include (interest_mask, completeness, member_id, private_until);

-- The same for those with a recent heartbeat, so that heartbeats never touch the table above.
-- Half-empty pages and no index on the time let a heartbeat update its row in place.
create table online_members (
  like discoverable_members,
  last_active_at timestamptz not null,
  primary key (member_id),
  foreign key (member_id) references discoverable_members on delete cascade
) with (fillfactor = 50);
create index online_by_place on online_members (identity_bit, wide_strip, lng_cell, lat_cell);

create view discoverable_source as
select user_id as member_id, coalesce(private_until, 'epoch') as private_until, birthdate,
  identity_bit, interest_mask, lat_cell >> 3 as strip, lat_cell >> 5 as wide_strip,
  (birthdate - date 'epoch') >> 10 as cohort, lat_cell, lng_cell, completeness
from profiles join users on users.id = profiles.user_id
where profiles.onboarded and users.status = 'active';

create function index_member(member uuid) returns void language plpgsql as $$
begin
  -- One at a time for each member, so that a suspension, an edit and a heartbeat cannot each
  -- write what they saw before the others.
  perform from profiles where user_id = member for no key update;
  delete from discoverable_members where member_id = member;
  insert into discoverable_members select * from discoverable_source where member_id = member;
  insert into online_members
  select discoverable_members.*, last_active_at
  from discoverable_members join presence on user_id = member_id where member_id = member;
end $$;

create function index_profile() returns trigger language plpgsql as $$
begin
  perform index_member(new.user_id);
  return null;
end $$;
create trigger index_new_profile after insert on profiles
  for each row when (new.onboarded) execute function index_profile();
create trigger index_changed_profile after update on profiles
  for each row when (
    (old.onboarded, old.private_until, old.birthdate, old.identity_bit, old.interest_mask,
      old.lat_cell, old.lng_cell, old.completeness)
    is distinct from
    (new.onboarded, new.private_until, new.birthdate, new.identity_bit, new.interest_mask,
      new.lat_cell, new.lng_cell, new.completeness)
  ) execute function index_profile();

create function index_user() returns trigger language plpgsql as $$
begin
  perform index_member(new.id);
  return null;
end $$;
create trigger index_changed_status after update of status on users
  for each row when (old.status <> new.status) execute function index_user();

create function index_presence() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    delete from online_members where member_id = old.user_id;
    return null;
  end if;
  update online_members set last_active_at = new.last_active_at where member_id = new.user_id;
  if not found then
    perform from profiles where user_id = new.user_id for share;
    insert into online_members
    select *, new.last_active_at from discoverable_members where member_id = new.user_id
    on conflict (member_id) do update set last_active_at = excluded.last_active_at;
  end if;
  return null;
end $$;
create trigger index_presence after insert or update or delete on presence
  for each row execute function index_presence();
`;
