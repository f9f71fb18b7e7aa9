export const platform = `
create table rate_limits (
  key text primary key,
  uses integer not null,
  ends_at timestamptz not null
);

create table job_turns (
  name text primary key,
  due_at timestamptz not null
);
`;
