export default /* sql */ `
create table follow_ups (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  patient_id uuid not null,
  visit_id uuid,
  due date not null,
  status text not null default 'due' check (status in ('due', 'done', 'cancelled')),
  note text not null default '',
  doctor_id uuid,
  outcome text not null default '',
  repeat_days int check (repeat_days > 0),
  no_answer_count int not null default 0,
  last_no_answer_at timestamptz,
  closed_at timestamptz,
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, visit_id) references visits (clinic_id, id)
);
create index on follow_ups (clinic_id, due) where status = 'due';
create index on follow_ups (patient_id);
`;
