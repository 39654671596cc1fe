export default /* sql */ `
-- pg_trgm cannot serve a one- or two-character search, which is the usual one for Chinese names,
-- so patients are indexed by all of their substrings of up to three characters.
create function to_search_grams(search_text text) returns text[]
language sql immutable parallel safe as $$
  select array_agg(distinct substr(token, start_index, gram_length) collate "C")
  from unnest(string_to_array(search_text, ' ')) token,
    generate_series(1, length(token)) start_index,
    generate_series(1, 3) gram_length
$$;

create function to_query_grams(term text) returns text[]
language sql immutable parallel safe as $$
  select array_agg(substr(term, start_index, 3))
  from generate_series(1, greatest(length(term) - 2, 1)) start_index
$$;

create table patients (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  record_number int not null,
  name text not null,
  search_text text not null,
  phone text,
  search_grams text[] collate "C" generated always as (
    to_search_grams(search_text || ' ' || coalesce(phone, ''))
  ) stored,
  gender text not null check (gender in ('male', 'female', 'unknown')),
  birth_date date,
  birth_date_estimated boolean not null default false,
  allergies text not null default '',
  address text not null default '',
  insurance_number text not null default '',
  channel_open_id text,
  version int not null default 1,
  merged_into_id uuid,
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  check (merged_into_id is null or deleted_at is not null),
  unique (clinic_id, id),
  unique (clinic_id, record_number),
  foreign key (clinic_id, merged_into_id) references patients (clinic_id, id)
);
create index on patients (clinic_id, phone);
create index on patients (clinic_id, birth_date);
create index on patients (clinic_id, deleted_at) where deleted_at is not null;
create index on patients (merged_into_id) where merged_into_id is not null;
create index on patients using gin (search_grams) with (gin_pending_list_limit = 256);

create table patient_notes (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null,
  position bigint generated always as identity,
  patient_id uuid not null,
  staff_id uuid not null,
  client_note_id uuid not null,
  text text not null,
  created_at timestamptz not null,
  unique (staff_id, client_note_id),
  foreign key (clinic_id, patient_id) references patients (clinic_id, id),
  foreign key (clinic_id, staff_id) references staff (clinic_id, id)
);
create index on patient_notes (patient_id, created_at);
`;
