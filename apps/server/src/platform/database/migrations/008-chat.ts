export const chat = `
create table conversations (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  unique (user_a, user_b),
  check (user_a < user_b)
);
create index conversations_by_second on conversations (user_b);

-- One row for each of a conversation's two members.
create table conversation_sides (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null,
  other_id uuid not null,
  last_sent_at timestamptz,
  -- Orders this member's list. Null until they open the conversation or a message is sent in it.
  active_at timestamptz,
  unread integer not null default 0,
  read_up_to integer not null default 0,
  primary key (conversation_id, user_id),
  unique (user_id, other_id)
);
create index sides_by_activity on conversation_sides (user_id, active_at, conversation_id);
create index unread_sides_by_activity on conversation_sides (user_id, active_at, conversation_id)
  where unread > 0;

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  position integer not null,
  sender_id uuid not null,
  client_id text not null,
  body text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (conversation_id, position),
  unique (sender_id, client_id)
);
create index messages_by_sender on messages (sender_id, created_at);

-- A token belongs to a sign-in, so that every way of ending one stops its notifications.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android', 'web'))
);
`;
