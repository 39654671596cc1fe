import type { Formula } from '@loquat/domain/prescriptions/formula.api';
import type { StaffContext } from '../../shared/context';

const COLUMNS = ['id', 'name', 'searchText', 'prescription'] as const;

export function selectFormulas({ db, clinic, staff }: StaffContext): Promise<Formula[]> {
  return db
    .selectFrom('formulas')
    .select(COLUMNS)
    .where('clinicId', '=', clinic.id)
    .where('doctorId', '=', staff.id)
    .orderBy('searchText')
    .execute();
}

export function insertFormula(
  { db, clinic, staff }: StaffContext,
  formula: Omit<Formula, 'id'>,
): Promise<Formula> {
  const prescription = JSON.stringify(formula.prescription);
  return db
    .insertInto('formulas')
    .values({ ...formula, prescription, clinicId: clinic.id, doctorId: staff.id })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function deleteFormula({ db, clinic, staff }: StaffContext, { id }: { id: string }) {
  return db
    .deleteFrom('formulas')
    .where('clinicId', '=', clinic.id)
    .where('doctorId', '=', staff.id)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
}
