export default /* sql */ `
create table templates (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  name text not null,
  province text not null,
  fields jsonb not null
);
create index on templates (clinic_id);

create table articles (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  section text not null check (section in ('veteran_doctors', 'chronic_prevention', 'other')),
  title text not null,
  body text not null,
  published_at timestamptz not null
);
create index on articles (clinic_id);

create table imported_files (
  clinic_id uuid not null references clinics,
  fingerprint text not null,
  imported_at timestamptz not null,
  primary key (clinic_id, fingerprint)
);
`;
