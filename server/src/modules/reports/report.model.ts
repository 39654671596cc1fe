import { toInstantRange } from '@loquat/domain/clinic/clinicDay';
import type { Period } from '@loquat/domain/common/period';
import type { Report } from '@loquat/domain/reports/report.api';
import { sql, type RawBuilder } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';

/** Runs `select` with the period's `closed_visits`, `dispensed`, `charges` and `activity`. */
async function queryPeriod<Row>(
  { db, clinic }: ClinicContext,
  period: Period,
  select: RawBuilder<Row>,
): Promise<Row[]> {
  const { start, end } = toInstantRange(period, clinic.timeZone);
  const { rows } = await sql<Row>`
    with closed_visits as (
      select id, patient_id, doctor_id, closed_at from visits
      where clinic_id = ${clinic.id} and closed_at >= ${start} and closed_at < ${end}
    ), dispensed as (
      select id, visit_id, total, dispensed_at from prescriptions
      where clinic_id = ${clinic.id} and dispensed_at >= ${start} and dispensed_at < ${end}
    ), charges as (
      select doctor_id, closed_at, service_id, qty, amount
      from closed_visits join visit_charges on visit_id = closed_visits.id
    ), activity (doctor_id, at, visits, revenue) as (
      select doctor_id, closed_at, 1, 0.00 from closed_visits
      union all
      select doctor_id, closed_at, 0, amount from charges
      union all
      select (select doctor_id from visits where id = visit_id), dispensed_at, 0, total
      from dispensed
    )
    ${select}`.execute(db);
  return rows;
}

type Kpis = { [Name in keyof Report['kpis']]: Report['kpis'][Name]['value'] };

export async function selectKpis(context: ClinicContext, period: Period): Promise<Kpis> {
  const select = sql<Kpis>`
    select visits, revenue, new_patients, repeat_rate,
      coalesce(round(revenue / nullif(visits, 0), 2), 0.00) as average_spend
    from (
      select coalesce(sum(visits), 0) as visits, coalesce(sum(revenue), 0.00) as revenue
      from activity
    ) totals, (
      select
        count(*) filter (where first_closed_at = (
          select min(closed_at) from visits where visits.patient_id = seen.patient_id
        )) as new_patients,
        coalesce(avg((visit_count > 1)::int), 0)::float8 as repeat_rate
      from (
        select patient_id, count(*) as visit_count, min(closed_at) as first_closed_at
        from closed_visits group by patient_id
      ) seen
    ) patient_totals`;
  const [kpis] = await queryPeriod(context, period, select);
  return requireFound(kpis);
}

export function selectDailySeries(context: ClinicContext, period: Period) {
  const select = sql<Report['series']['current'][number]>`
    select day::date, coalesce(visits, 0) as visits, coalesce(revenue, 0.00) as revenue
    from generate_series(${period.from}::timestamp, ${period.to}::timestamp, '1 day') day
    left join (
      select (at at time zone ${context.clinic.timeZone})::date as active_day,
        sum(visits) as visits, sum(revenue) as revenue
      from activity group by 1
    ) totals on active_day = day::date
    order by day`;
  return queryPeriod(context, period, select);
}

export function selectDoctorTotals(context: ClinicContext, period: Period) {
  const select = sql<Report['tables']['doctors'][number]>`
    select id, name, visits, revenue
    from (
      select doctor_id, sum(visits) as visits, sum(revenue) as revenue from activity group by 1
    ) totals join staff on id = doctor_id
    order by revenue desc, name`;
  return queryPeriod(context, period, select);
}

export function selectItemTotals(context: ClinicContext, period: Period) {
  const select = sql<Report['tables']['items'][number]>`
    select id, trim(name || ' ' || strength) as name, kind, unit, qty, revenue
    from (
      select item_id, sum(qty) as qty, sum(amount) as revenue from prescription_lines
      where prescription_id = any(array(select id from dispensed)) group by 1
    ) totals join items on id = item_id
    union all
    select id, title, 'service', '', qty, revenue
    from (
      select service_id, sum(qty) as qty, sum(amount) as revenue from charges group by 1
    ) totals join storefront_services on id = service_id
    order by revenue desc, name`;
  return queryPeriod(context, period, select);
}
