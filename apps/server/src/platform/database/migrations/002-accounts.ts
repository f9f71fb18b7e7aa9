export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  -- "email:<address>" or "<provider>:<subject>". Deletion clears it, which frees the login.
  auth_uid text,
  email text,
  password_hash text,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  role text not null default 'member' check (role in ('member', 'moderator')),
  suspension_reason text,
  created_at timestamptz not null,
  deleted_at timestamptz
);
-- Under a full unique index, clearing the login would take the lock that foreign keys wait for,
-- and a deletion could deadlock with a like or an upload.
create unique index users_by_login on users (auth_uid) where auth_uid is not null;
create index users_awaiting_purge on users (deleted_at) where deleted_at is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  used_at timestamptz
);
create index refresh_tokens_by_session on refresh_tokens (session_id);

-- The three tables below hold only keyed hashes and times, so none of them names anyone.
create table mailed_codes (
  key text primary key,
  code_hash text not null,
  tries smallint not null,
  expires_at timestamptz not null
);

create table barred_logins (
  hash text primary key,
  reason text not null check (reason in ('under_age', 'suspended')),
  -- Null bars the login for good.
  expires_at timestamptz
);

create table spent_nonces (
  hash text primary key,
  expires_at timestamptz not null
);
`;
