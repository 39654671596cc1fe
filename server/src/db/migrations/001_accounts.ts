export default /* sql */ `
create extension if not exists btree_gist;

-- Unlike numeric(p, s), these reject excess decimals instead of rounding, and add no padding.
create domain quantity as numeric check (scale(value) <= 3);
create domain unit_price as numeric check (scale(value) <= 4);
create domain amount as numeric(24, 2);

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only', tg_table_name;
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  email text,
  language text
);

create table sign_in_codes (
  phone text primary key,
  code_hash text not null,
  attempt_count int not null,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table rate_limit_events (
  key text not null,
  created_at timestamptz not null
);
create index on rate_limit_events (key, created_at);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  response_json text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table clinics (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  province text not null,
  city text not null,
  address text not null default '',
  lat double precision,
  lng double precision,
  time_zone text not null,
  currency text not null default 'CNY',
  template_id text not null default 'general',
  low_stock_warn boolean not null default true,
  expiry_warn_days int not null default 60 check (expiry_warn_days >= 0),
  default_reorder_level quantity not null default 10 check (default_reorder_level >= 0),
  channel_enabled boolean not null default false,
  created_at timestamptz not null default now()
);

create table clinic_keys (
  clinic_id uuid not null references clinics,
  purpose text not null,
  secret text not null unique,
  key_issued_at timestamptz not null,
  primary key (clinic_id, purpose)
);

create table counters (
  clinic_id uuid not null references clinics,
  name text not null,
  value int not null,
  primary key (clinic_id, name)
);

create table staff (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  user_id uuid references users,
  name text not null,
  phone text not null,
  role text not null,
  extra_roles text[] not null default '{}',
  active boolean not null default true,
  position bigint generated always as identity,
  check (extra_roles || role <@ array['admin', 'doctor', 'desk', 'pharmacist']),
  unique (clinic_id, id),
  constraint staff_unique_phone unique (clinic_id, phone)
);
create unique index staff_one_clinic_per_user on staff (user_id) where active;
create index on staff (phone) where user_id is null;
`;
