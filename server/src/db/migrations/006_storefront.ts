export default /* sql */ `
create table storefronts (
  clinic_id uuid primary key references clinics,
  introduction text not null default '',
  phone text,
  published boolean not null default false
);

create table storefront_services (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  position bigint generated always as identity,
  title text not null,
  price unit_price not null check (price >= 0),
  published boolean not null default false,
  deleted_at timestamptz,
  unique (clinic_id, id)
);
`;
