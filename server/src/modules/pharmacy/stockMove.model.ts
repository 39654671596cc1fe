import type { Insertable } from 'kysely';
import type { StaffContext } from '../../shared/context';
import type { StockMoveTable } from './pharmacy.tables';

export type NewStockMove = Omit<Insertable<StockMoveTable>, 'clinicId' | 'staffId' | 'at'>;

/** The only way to change stock. The caller holds the locks of `lockItems`. */
export async function insertStockMoves(
  { db, clinic, staff, now }: StaffContext,
  moves: NewStockMove[],
): Promise<void> {
  await db
    .insertInto('stockMoves')
    .values(moves.map((move) => ({ ...move, clinicId: clinic.id, staffId: staff.id, at: now })))
    .execute();
}
