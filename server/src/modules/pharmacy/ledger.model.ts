import { toClinicInstant, toInstantRange } from '@loquat/domain/clinic/clinicDay';
import { shiftDay } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Period } from '@loquat/domain/common/period';
import type { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import type { ClinicContext } from '../../shared/context';
import { embedItemLabel } from './item.model';

/** Counts back from today's stock, so that the newest page needs no older movement. */
function buildRunningBalance(itemId: string) {
  return sql<string | null>`(select sum(qty_on_hand) from batches where item_id = ${itemId})
    + qty - sum(qty) over (order by position desc rows unbounded preceding)`;
}

export function selectLedger(
  { db, clinic }: ClinicContext,
  { itemId, type, from, to, ...page }: ParsedInput<typeof stockApi.listMoves>,
) {
  const clinicMoves = db.selectFrom('stockMoves').selectAll().where('clinicId', '=', clinic.id);
  const moves = itemId
    ? clinicMoves.select(buildRunningBalance(itemId).as('balance')).where('itemId', '=', itemId)
    : clinicMoves.select(sql<string | null>`null`.as('balance'));
  const getDayStart = (day: string) => toClinicInstant(day, '00:00', clinic.timeZone).toISOString();

  let query = db
    .selectFrom(moves.as('move'))
    .innerJoin('batches', 'batches.id', 'move.batchId')
    .innerJoin('staff', 'staff.id', 'move.staffId')
    .select(['move.id', 'move.itemId', 'batchId', 'type', 'qty', 'refId', 'staffId', 'at'])
    .select((eb) => [
      'reason',
      'balance',
      'batchNo',
      'staff.name as staffName',
      embedItemLabel(eb.ref('move.itemId')),
    ]);
  // A literal lets the reused plan take the partial index of the rare types.
  if (type) query = query.where('type', '=', sql.lit(type));
  if (from) query = query.where('at', '>=', getDayStart(from));
  if (to) query = query.where('at', '<', getDayStart(shiftDay(to, 1)));
  if (!itemId) query = query.orderBy('at', 'desc');
  return fetchPage(query.orderBy('move.position', 'desc'), page);
}

export async function selectTurnover({ db, clinic }: ClinicContext, period: Period) {
  const { start, end } = toInstantRange(period, clinic.timeZone);
  const onHand = sql`(select coalesce(sum(qty_on_hand), 0) from batches
    where item_id = items.id and has_stock)`;
  const sinceStart = db
    .selectFrom('stockMoves')
    .select([
      'itemId',
      sql`sum(qty)`.as('netSinceStart'),
      sql`sum(qty) filter (where at >= ${end})`.as('netSinceEnd'),
      sql`sum(qty) filter (where at < ${end} and qty > 0)`.as('qtyIn'),
      sql`-sum(qty) filter (where at < ${end} and qty < 0)`.as('qtyOut'),
    ])
    .where('clinicId', '=', clinic.id)
    .where('at', '>=', start)
    .groupBy('itemId');

  const items = await db
    .selectFrom('items')
    .leftJoin(sinceStart.as('moves'), 'moves.itemId', 'items.id')
    .select((eb) => [
      'items.id as itemId',
      embedItemLabel(eb.ref('items.id')),
      sql<string>`${onHand} - coalesce(net_since_start, 0)`.as('opening'),
      sql<string>`coalesce(qty_in, 0)`.as('qtyIn'),
      sql<string>`coalesce(qty_out, 0)`.as('qtyOut'),
      sql<string>`${onHand} - coalesce(net_since_end, 0)`.as('closing'),
    ])
    .where('items.clinicId', '=', clinic.id)
    .where(sql<boolean>`(qty_in > 0 or ${onHand} - coalesce(net_since_start, 0) > 0)`)
    .orderBy('items.searchText')
    .execute();
  return { items };
}

export async function selectMonthlyWriteOffs({ db, clinic }: ClinicContext) {
  const items = await db
    .selectFrom('stockMoves')
    .innerJoin('batches', 'batches.id', 'stockMoves.batchId')
    .select([
      sql<string>`to_char(at at time zone ${clinic.timeZone}, 'YYYY-MM')`.as('month'),
      sql<number>`count(distinct batch_id)`.as('batchCount'),
      sql<string>`sum(round(-qty * unit_cost, 2))`.as('cost'),
    ])
    .where('stockMoves.clinicId', '=', clinic.id)
    .where((eb) => eb.ref('writeOff'))
    .groupBy('month')
    .orderBy('month', 'desc')
    .limit(12)
    .execute();
  return { items };
}
