export default /* sql */ `
create table history (
  id bigint generated always as identity,
  clinic_id uuid not null,
  entity text not null,
  table_name text not null,
  row_id uuid,
  subject_id uuid,
  actor_id uuid,
  at timestamptz not null,
  before jsonb,
  after jsonb not null,
  primary key (clinic_id, id)
);
create index on history (subject_id, id);
create index on history (clinic_id, entity, id) where entity in ('patient', 'staff', 'setting');

-- A trigger, so that no write can omit its history. Arguments: entity, subject id column.
create function record_history() returns trigger language plpgsql as $$
declare
  new_row jsonb := to_jsonb(new);
  old_row jsonb := to_jsonb(old);
begin
  insert into history (
    clinic_id, entity, table_name, row_id, subject_id, actor_id, at, before, after
  )
  select
    coalesce(new_row ->> 'clinic_id', new_row ->> 'id')::uuid,
    tg_argv[0],
    tg_table_name,
    (new_row ->> 'id')::uuid,
    coalesce(
      (new_row ->> tg_argv[1])::uuid,
      (select patient_id from visits where id = (new_row ->> 'visit_id')::uuid)
    ),
    nullif(current_setting('loquat.staff_id', true), '')::uuid,
    coalesce(nullif(current_setting('loquat.now', true), '')::timestamptz, now()),
    case when tg_op = 'UPDATE' then jsonb_object_agg(key, old_row -> key) end,
    jsonb_object_agg(key, value)
  from jsonb_each(new_row - array[
    'id', 'clinic_id', 'position', 'version', 'created_at', 'search_text', 'search_grams', 'secret'
  ])
  where case tg_op
    when 'INSERT' then value not in ('null', '""', '[]', '{}')
    else value <> old_row -> key
  end
  having count(*) > 0;
  return null;
end $$;

create trigger record_history after insert or update on patients
  for each row execute function record_history('patient', 'id');
create trigger record_history after insert or update on visits
  for each row execute function record_history('visit', 'patient_id');
create trigger record_history after insert on visit_addenda
  for each row execute function record_history('visit');
create trigger record_history after insert or update on prescriptions
  for each row execute function record_history('prescription');
create trigger record_history after insert or update on staff
  for each row execute function record_history('staff', 'id');
create trigger record_history after insert or update on clinics
  for each row execute function record_history('setting');
create trigger record_history after update on clinic_keys
  for each row execute function record_history('setting');
create trigger record_history after insert or update on templates
  for each row execute function record_history('setting');
create trigger record_history after insert or update on storefronts
  for each row execute function record_history('setting');
create trigger record_history after insert or update on storefront_services
  for each row execute function record_history('setting');
create trigger record_history after insert or update on doctor_schedules
  for each row execute function record_history('setting', 'doctor_id');

create trigger append_only before update or delete on history
  for each statement execute function reject_modification();
`;
