export default /* sql */ `
create table tickets (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  appointment_id uuid unique,
  patient_id uuid not null,
  doctor_id uuid not null,
  date date not null,
  number int not null check (number > 0),
  position bigint generated always as identity,
  status text not null default 'waiting'
    check (status in ('waiting', 'called', 'in_consult', 'done', 'skipped')),
  created_at timestamptz not null default now(),
  called_at timestamptz,
  unique (clinic_id, id),
  unique (clinic_id, date, number),
  foreign key (clinic_id, appointment_id) references appointments (clinic_id, id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id)
);
create unique index tickets_one_active_per_patient on tickets (doctor_id, date, patient_id)
  where status in ('waiting', 'called', 'in_consult');
create index on tickets (clinic_id) where status = 'in_consult';
create index on tickets (patient_id);
`;
