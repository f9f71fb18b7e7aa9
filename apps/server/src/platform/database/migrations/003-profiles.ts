export const profiles = `
create table profiles (
  user_id uuid primary key references users on delete cascade,
  birthdate date not null,
  display_name text,
  gender_identity text,
  interested_in text[] not null default '{}',
  about text not null default '',
  pronouns text,
  identity_label text,
  lat_cell smallint,
  lng_cell smallint,
  town_id integer,
  -- The end of the VIP period, while private mode is on.
  private_until timestamptz,
  filter_age_min smallint not null default 18,
  filter_age_max smallint not null default 99,
  filter_distance_km smallint not null default 50,
  filter_identities text[],
  -- The rest follows from the columns above and the photos.
  identity_bit smallint not null default 0,
  interest_mask smallint not null default 0,
  completeness smallint not null default 0,
  card_photo_key uuid,
  onboarded boolean not null default false
);

create table photos (
  key uuid primary key,
  user_id uuid not null references users on delete cascade,
  position smallint not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  created_at timestamptz not null
);
create index photos_by_user on photos (user_id, position);
create index photos_awaiting_review on photos (created_at, key) where status = 'pending';

-- Keys whose files may be in the store while no photo owns them: mid-upload, or mid-removal.
create table loose_photo_files (
  key uuid primary key,
  since timestamptz not null
);

-- Half-empty pages and no index on the time let a heartbeat update its row in place.
create table presence (
  user_id uuid primary key references users on delete cascade,
  last_active_at timestamptz not null
) with (fillfactor = 50);
`;
