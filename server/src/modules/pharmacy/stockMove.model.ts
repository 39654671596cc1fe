import type { Lot } from '@loquat/domain/pharmacy/lot';
import { sql, type Insertable } from 'kysely';
import { buildBulkInsert } from '../../db/bulkInsert';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { embedPatientSummary } from '../patients/patient.model';
import { matchesBatchNo } from './batch.model';
import type { StockMoveTable } from './pharmacy.tables';

export type NewStockMove = Omit<Insertable<StockMoveTable>, 'clinicId' | 'staffId' | 'at'>;

/** Dispenses are negative and their undos positive, so this is what patients still have. */
const NET_DISPENSED_QTY = sql<string>`trim_scale(-sum(stock_moves.qty))`;

/** The only way to change stock. The caller holds the locks of `lockItems`. */
export async function insertStockMoves(
  { db, clinic, staff, now }: StaffContext,
  moves: NewStockMove[],
) {
  if (moves.length === 0) return [];
  const rows = moves.map(({ itemId, batchId, type, qty, refId, reason, writeOff = false }) => ({
    clinicId: clinic.id,
    staffId: staff.id,
    at: now,
    itemId,
    batchId,
    type,
    qty,
    refId,
    reason,
    writeOff,
  }));
  return buildBulkInsert(db, 'stockMoves', rows)
    .returning(['id', 'batchId', 'itemId', 'type', 'qty', 'refId', 'staffId', 'at', 'reason'])
    .execute();
}

function buildNetDispenseQuery({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('stockMoves')
    .innerJoin('batches', 'batches.id', 'stockMoves.batchId')
    .select(NET_DISPENSED_QTY.as('qty'))
    .where('stockMoves.clinicId', '=', clinic.id)
    .having(NET_DISPENSED_QTY, '>', '0');
}

export function selectDispensedPicks(context: ClinicContext, prescriptionId: string) {
  return buildNetDispenseQuery(context)
    .select(['batches.id as batchId', 'batches.itemId', 'batchNo', 'expiry'])
    .where('refId', '=', prescriptionId)
    .groupBy('batches.id')
    .orderBy('expiry')
    .execute();
}

export function selectRecipients(context: ClinicContext, { itemId, batchNo }: Lot) {
  return buildNetDispenseQuery(context)
    .innerJoin('prescriptions', 'prescriptions.id', 'stockMoves.refId')
    .innerJoin('visits', 'visits.id', 'prescriptions.visitId')
    .select((eb) => [
      'visits.patientId',
      embedPatientSummary(eb.ref('visits.patientId')),
      eb.fn.max('stockMoves.at').as('lastDispensedAt'),
    ])
    .where('batches.itemId', '=', itemId)
    .where(matchesBatchNo(batchNo))
    .groupBy('visits.patientId')
    .orderBy('lastDispensedAt', 'desc')
    .execute();
}
