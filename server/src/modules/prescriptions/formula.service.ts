import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { formulaApi } from '@loquat/domain/prescriptions/formula.api';
import type { StaffContext } from '../../shared/context';
import { buildItemSearchText } from '../../shared/searchText';
import { lockItemsForPrescribing } from '../pharmacy/item.model';
import { insertFormula, selectFormulas } from './formula.model';
import { attachItems } from './prescribing.service';

export async function listFormulas(context: StaffContext) {
  return { items: await selectFormulas(context) };
}

export async function createFormula(
  context: StaffContext,
  { name, prescription }: ParsedInput<typeof formulaApi.create>,
) {
  const itemIds = prescription.lines.map((line) => line.itemId);
  const items = await lockItemsForPrescribing(context, itemIds);
  const checkedLines = attachItems(prescription.lines, items, 'prescription.');
  // The name lets the app point out a line whose item is deleted later.
  const lines = checkedLines.map(({ item, ...line }) => ({ ...line, name: item.name }));
  return insertFormula(context, {
    name,
    searchText: buildItemSearchText(name),
    prescription: { ...prescription, lines },
  });
}
