export const billing = `
create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  plan text not null check (plan in ('week', 'month', 'quarter')),
  state text not null
    check (state in ('none', 'active', 'past_due', 'canceled_pending_end', 'expired')),
  current_period_end timestamptz not null,
  provider_customer_id text not null
);
`;
