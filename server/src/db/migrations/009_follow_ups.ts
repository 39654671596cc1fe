export default /* sql */ `
create table follow_ups (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  patient_id uuid not null,
  visit_id uuid,
  due date not null,
  status text not null default 'due' check (status in ('due', 'done', 'cancelled')),
  note text not null default '',
  unique (clinic_id, id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, visit_id) references visits (clinic_id, id)
);
create index on follow_ups (clinic_id, due) where status = 'due';
create index on follow_ups (patient_id);
`;
