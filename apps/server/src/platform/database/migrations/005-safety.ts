export const safety = `
create table blocks (
  blocker uuid not null references users on delete cascade,
  blocked uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker, blocked)
);
create index blocks_by_blocked on blocks (blocked, blocker);
`;
