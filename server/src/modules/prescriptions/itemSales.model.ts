import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';

function buildWeekEnd(instant: string) {
  return sql`date_trunc('week', ${instant}::timestamptz, 'UTC') + interval '168 hours'`;
}

/**
 * Selects `item_id`, `qty` and `revenue` of what was dispensed from `start` until `end`. It moves
 * both bounds to the end of their weeks, and corrects the weekly totals by the lines in between.
 */
export function buildItemSalesQuery(
  { clinic }: ClinicContext,
  { start, end }: { start: string; end: string },
) {
  // "offset 0" keeps the lookup by prescription, so that the cost does not grow with history.
  const buildRestOfWeek = (instant: string) => sql`
    prescriptions, lateral (
      select item_id, qty, amount from prescription_lines
      where prescription_id = prescriptions.id offset 0
    ) line
    where clinic_id = ${clinic.id}
      and dispensed_at >= ${instant} and dispensed_at < ${buildWeekEnd(instant)}`;

  return sql`
    select item_id, trim_scale(sum(qty)) as qty, sum(revenue) as revenue
    from (
      select item_id, qty, revenue from weekly_item_sales
      where clinic_id = ${clinic.id}
        and week_start >= ${buildWeekEnd(start)} and week_start < ${buildWeekEnd(end)}
      union all
      select item_id, qty, amount from ${buildRestOfWeek(start)}
      union all
      select item_id, -qty, -amount from ${buildRestOfWeek(end)}
    ) sales
    group by item_id having sum(qty) > 0`;
}
