export default /* sql */ `
create table appointments (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  patient_id uuid not null,
  doctor_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  source text not null check (source in ('channel', 'storefront', 'desk')),
  reason text not null default '',
  status text not null
    check (status in ('requested', 'confirmed', 'arrived', 'cancelled', 'no_show')),
  holds_slot boolean not null default true,
  status_token text unique,
  webhook_id text,
  created_at timestamptz not null default now(),
  unique (clinic_id, webhook_id),
  unique (clinic_id, id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id),
  constraint appointments_no_overlap
    exclude using gist (doctor_id with =, tstzrange(start, "end") with &&)
    where (status in ('confirmed', 'arrived') and holds_slot)
);
create index on appointments (clinic_id, start);
create index on appointments (clinic_id) where status = 'requested';
create index on appointments (clinic_id, start) where status = 'confirmed';
create index on appointments (patient_id, start);

create table doctor_schedules (
  doctor_id uuid primary key,
  clinic_id uuid not null,
  weekly_hours jsonb not null,
  slot_minutes int not null check (slot_minutes > 0),
  days_off jsonb not null,
  is_public boolean not null,
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id)
);
`;
