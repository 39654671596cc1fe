export default /* sql */ `
create table prescriptions (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  visit_id uuid not null,
  position bigint generated always as identity,
  type text not null check (type in ('western', 'herbal')),
  packets int not null check (packets > 0),
  usage text not null default '',
  status text not null default 'pending' check (status in ('pending', 'dispensed', 'cancelled')),
  total amount not null,
  created_at timestamptz not null default now(),
  dispensed_at timestamptz,
  cancellation jsonb,
  sent_back boolean not null default false,
  warnings jsonb not null default '[]',
  check ((status = 'dispensed') = (dispensed_at is not null)),
  unique (clinic_id, id),
  foreign key (clinic_id, visit_id) references visits (clinic_id, id)
);
create index on prescriptions (visit_id);
create index on prescriptions (clinic_id, status, position);
create index on prescriptions (clinic_id, dispensed_at);
create index on prescriptions (clinic_id) where sent_back;

create table formulas (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  doctor_id uuid not null,
  name text not null,
  search_text text not null,
  prescription jsonb not null,
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id)
);
create index on formulas (doctor_id);

create table prescription_lines (
  id uuid not null default gen_random_uuid(),
  clinic_id uuid not null,
  prescription_id uuid not null,
  position int not null,
  item_id uuid not null,
  name text not null,
  strength text not null,
  dose quantity not null check (dose > 0),
  unit text not null,
  days int not null check (days > 0),
  times_per_day int not null check (times_per_day > 0),
  usage text not null,
  qty quantity not null check (qty > 0),
  price unit_price not null,
  amount amount not null,
  primary key (prescription_id, position),
  foreign key (clinic_id, prescription_id) references prescriptions (clinic_id, id),
  foreign key (clinic_id, item_id) references items (clinic_id, id)
);
create index on prescription_lines (item_id);
`;
