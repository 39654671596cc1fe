export default /* sql */ `
create table visits (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  patient_id uuid not null,
  doctor_id uuid not null,
  ticket_id uuid not null unique,
  complaint text not null default '',
  diagnosis text not null default '',
  notes text not null default '',
  fields jsonb not null default '{}',
  vitals jsonb not null default '{}',
  status text not null default 'open' check (status in ('open', 'closed')),
  created_at timestamptz not null default now(),
  closed_at timestamptz,
  check ((status = 'closed') = (closed_at is not null)),
  unique (clinic_id, id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, doctor_id) references staff (clinic_id, id),
  foreign key (clinic_id, ticket_id) references tickets (clinic_id, id)
);
create index on visits (patient_id, closed_at);
create index on visits (clinic_id, closed_at);

create table visit_drafts (
  visit_id uuid primary key,
  clinic_id uuid not null,
  draft jsonb not null,
  draft_revision int not null,
  part_changes jsonb not null,
  editors jsonb not null,
  foreign key (clinic_id, visit_id) references visits (clinic_id, id) on delete cascade
);

create table visit_addenda (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  visit_id uuid not null,
  staff_id uuid not null,
  text text not null,
  source text not null check (source in ('correction', 'draft')),
  created_at timestamptz not null,
  foreign key (clinic_id, visit_id) references visits (clinic_id, id),
  foreign key (clinic_id, staff_id) references staff (clinic_id, id)
);
create index on visit_addenda (visit_id);
create trigger append_only before update or delete on visit_addenda
  for each statement execute function reject_modification();

create table visit_charges (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  visit_id uuid not null,
  position int not null,
  service_id uuid not null,
  title text not null,
  price unit_price not null,
  qty quantity not null check (qty > 0),
  amount amount not null,
  unique (visit_id, position),
  foreign key (clinic_id, visit_id) references visits (clinic_id, id),
  foreign key (clinic_id, service_id) references storefront_services (clinic_id, id)
);
`;
