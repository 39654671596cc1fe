import { toInstantRange } from '@loquat/domain/clinic/clinicDay';
import { shiftDay } from '@loquat/domain/common/days';
import { USAGE_WINDOW_DAYS } from '@loquat/domain/pharmacy/forecast';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import { buildItemSalesQuery } from '../prescriptions/itemSales.model';

/** What was dispensed or used in the clinic during the forecast's window, by item id. */
export async function selectRecentUse(context: ClinicContext) {
  const { db, clinic, today } = context;
  const period = { from: shiftDay(today, 1 - USAGE_WINDOW_DAYS), to: today };
  const range = toInstantRange(period, clinic.timeZone);
  const { rows } = await sql<{ itemId: string; qty: string }>`
    select item_id, sum(qty) as qty from (
      select item_id, qty from (${buildItemSalesQuery(context, range)}) sales
      union all
      select item_id, -qty from stock_moves
      where clinic_id = ${clinic.id} and type = 'use' and at >= ${range.start}
    ) uses
    group by item_id`.execute(db);
  return new Map(rows.map((row) => [row.itemId, row.qty]));
}

/** Each item's label, and the day of its first delivery. */
export function selectForecastItems({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('items')
    .select(['id', 'name', 'strength', 'kind', 'unit', 'packName', 'packSize'])
    .select(
      sql<string | null>`(select (min(received_at) at time zone ${clinic.timeZone})::date
        from batches where item_id = items.id)`.as('firstReceivedOn'),
    )
    .where('clinicId', '=', clinic.id)
    .execute();
}
