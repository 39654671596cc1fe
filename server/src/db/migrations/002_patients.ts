export default /* sql */ `
create table patients (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  record_number int not null,
  name text not null,
  search_text text not null,
  phone text,
  gender text not null check (gender in ('male', 'female', 'unknown')),
  birth_date date,
  allergies text not null default '',
  channel_open_id text,
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  unique (clinic_id, id),
  unique (clinic_id, record_number)
);
create index on patients (clinic_id, phone);
`;
