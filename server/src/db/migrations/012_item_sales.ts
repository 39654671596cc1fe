export default /* sql */ `
-- Spares reports and forecasts from summing every line. Weeks start on Monday in UTC, so the
-- totals stay valid when a clinic changes its time zone.
create table weekly_item_sales (
  clinic_id uuid not null,
  week_start timestamptz not null,
  item_id uuid not null,
  qty numeric not null,
  revenue numeric not null,
  primary key (clinic_id, week_start, item_id)
) with (fillfactor = 80);

-- The only writer of weekly_item_sales. Lines are immutable, so only dispensed_at can change it.
create function apply_item_sales() returns trigger language plpgsql as $$
begin
  insert into weekly_item_sales as sales
  select new.clinic_id, date_trunc('week', at, 'UTC'), item_id, sum(sign * qty), sum(sign * amount)
  from prescription_lines, (values (old.dispensed_at, -1), (new.dispensed_at, 1)) change (at, sign)
  where prescription_id = new.id and at is not null
  group by 2, 3
  on conflict (clinic_id, week_start, item_id) do update
    set qty = sales.qty + excluded.qty, revenue = sales.revenue + excluded.revenue;
  return null;
end $$;

create trigger apply_item_sales after update of dispensed_at on prescriptions
  for each row execute function apply_item_sales();

-- For dispensed prescriptions that were inserted rather than updated, as existing ones were.
create procedure rebuild_item_sales() language sql as $$
  truncate weekly_item_sales;
  insert into weekly_item_sales
  select prescriptions.clinic_id, date_trunc('week', dispensed_at, 'UTC'), item_id, sum(qty), sum(amount)
  from prescriptions join prescription_lines on prescription_id = prescriptions.id
  where dispensed_at is not null
  group by 1, 2, 3 order by 1, 2, 3
$$;
call rebuild_item_sales();
`;
