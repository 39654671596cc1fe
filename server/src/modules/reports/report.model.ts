import { toInstantRange } from '@loquat/domain/clinic/clinicDay';
import type { Period } from '@loquat/domain/common/period';
import type { Report } from '@loquat/domain/reports/report.api';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { buildItemSalesQuery } from '../prescriptions/itemSales.model';

interface PeriodTotals {
  visits: number;
  revenue: string;
  averageSpend: string;
  series: Report['series']['current'];
}

/** Defines `closed_visits`, `dispensed`, `charges` and `activity` for the fragments below. */
function buildPeriodTables({ clinic }: ClinicContext, period: Period) {
  const { start, end } = toInstantRange(period, clinic.timeZone);
  // "offset 0" keeps the lookup by visit, so that the cost depends on the period alone.
  return sql`
    with closed_visits as (
      select id, doctor_id, closed_at from visits
      where clinic_id = ${clinic.id} and closed_at >= ${start} and closed_at < ${end}
    ), dispensed as (
      select visit_id, total, dispensed_at from prescriptions
      where clinic_id = ${clinic.id} and dispensed_at >= ${start} and dispensed_at < ${end}
    ), charges as (
      select doctor_id, closed_at, service_id, qty, amount
      from closed_visits, lateral (
        select service_id, qty, amount from visit_charges where visit_id = closed_visits.id offset 0
      ) charge
    ), events (doctor_id, at, visits, revenue) as (
      select doctor_id, closed_at, 1, 0.00 from closed_visits
      union all
      select doctor_id, closed_at, 0, amount from charges
      union all
      select coalesce(doctor_id, (select doctor_id from visits where id = visit_id)),
        dispensed_at, 0, total
      from dispensed left join closed_visits on closed_visits.id = visit_id
    ), activity as (
      select doctor_id, (at at time zone ${clinic.timeZone})::date as day,
        sum(visits)::int as visits, sum(revenue) as revenue
      from events group by 1, 2
    ), days (day) as (
      select generate_series(${period.from}::timestamp, ${period.to}::timestamp, '1 day')::date
    )`;
}

// Amounts inside JSON are cast to text, because JSON would carry them as floating-point numbers.
const DAILY_SERIES = sql`
  select json_agg(entry order by day) from (
    select day, coalesce(sum(visits), 0) as visits, coalesce(sum(revenue), 0.00)::text as revenue
    from days left join activity using (day) group by day
  ) entry`;

const PERIOD_TOTALS = sql`
  select visits, revenue, (${DAILY_SERIES}) as series,
    coalesce(round(revenue / nullif(visits, 0), 2), 0.00) as average_spend
  from (
    select coalesce(sum(visits), 0) as visits, coalesce(sum(revenue), 0.00) as revenue
    from activity
  ) totals`;

const DOCTOR_TABLE = sql`
  select coalesce(json_agg(entry order by revenue::numeric desc, name), '[]') from (
    select id, name, sum(visits) as visits, sum(revenue)::text as revenue
    from activity join staff on id = doctor_id group by id
  ) entry`;

function buildItemTable(context: ClinicContext, period: Period) {
  const sales = buildItemSalesQuery(context, toInstantRange(period, context.clinic.timeZone));
  return sql`
    select coalesce(json_agg(entry order by revenue::numeric desc, name), '[]') from (
      select id, trim(name || ' ' || strength) as name, kind, unit, qty::text, revenue::text
      from (${sales}) sales join items on id = item_id
      where clinic_id = ${context.clinic.id}
      union all
      select id, title, 'service', '', sum(qty)::text, sum(amount)::text
      from charges join storefront_services on id = service_id group by id
    ) entry`;
}

export async function selectTotals(context: ClinicContext, period: Period) {
  const query = sql<PeriodTotals>`${buildPeriodTables(context, period)} ${PERIOD_TOTALS}`;
  return requireFound((await query.execute(context.db)).rows[0]);
}

/** One statement reads one snapshot, so the tables add up to the totals during a working day. */
export async function selectTotalsWithTables(context: ClinicContext, period: Period) {
  const query = sql<PeriodTotals & Report['tables']>`${buildPeriodTables(context, period)}
    select *, (${DOCTOR_TABLE}) as doctors, (${buildItemTable(context, period)}) as items
    from (${PERIOD_TOTALS}) period_totals`;
  return requireFound((await query.execute(context.db)).rows[0]);
}

export async function selectPatientTotals({ db, clinic }: ClinicContext, period: Period) {
  const { start, end } = toInstantRange(period, clinic.timeZone);
  const { rows } = await sql<{ newPatients: number; repeatRate: number }>`
    select count(*) filter (where earlier.closed_at is null) as new_patients,
      coalesce(avg((visit_count > 1)::int), 0)::float8 as repeat_rate
    from (
      select patient_id, count(*) as visit_count from visits
      where clinic_id = ${clinic.id} and closed_at >= ${start} and closed_at < ${end}
      group by patient_id
    ) seen left join lateral (
      select closed_at from visits where patient_id = seen.patient_id and closed_at < ${start} limit 1
    ) earlier on true`.execute(db);
  return requireFound(rows[0]);
}
