import { randomUUID } from 'node:crypto';
import { calculateAmount, sumAmounts } from '@loquat/domain/common/decimal';
import type {
  Prescription,
  PrescriptionInput,
} from '@loquat/domain/prescriptions/prescription.schema';
import { calculateLineQuantity } from '@loquat/domain/prescriptions/quantity';
import type { Selectable } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import { createFieldError } from '../../shared/errors';
import { lockItemsForPrescribing } from '../pharmacy/item.model';
import { requireActiveItem } from '../pharmacy/item.service';
import type { ItemTable } from '../pharmacy/pharmacy.tables';
import { insertPrescription } from './prescription.model';

/** Copies each item's current name and price, so that later edits change no prescription. */
function priceLines(input: PrescriptionInput, items: Selectable<ItemTable>[], fieldPath: string) {
  return input.lines.map((line, index) => {
    const { name, strength, unit, price } = requireActiveItem(items, line.itemId);
    if (line.unit !== unit) {
      throw createFieldError(`${fieldPath}.lines.${index}.unit`, `${name} is dosed in ${unit}.`);
    }
    const qty = calculateLineQuantity(input, line);
    return { ...line, name, strength, price, qty, amount: calculateAmount(qty, price) };
  });
}

export async function createPrescriptions(
  context: ClinicContext,
  visitId: string,
  inputs: PrescriptionInput[],
): Promise<Prescription[]> {
  const itemIds = inputs.flatMap((input) => input.lines.map((line) => line.itemId));
  const items = await lockItemsForPrescribing(context, itemIds);

  const prescriptions = inputs.map((input, index): Prescription => {
    const id = randomUUID();
    const lines = priceLines(input, items, `prescriptions.${index}`);
    return {
      ...input,
      id,
      visitId,
      status: 'pending',
      total: sumAmounts(lines.map((line) => line.amount)),
      createdAt: context.now.toISOString(),
      dispensedAt: null,
      lines: lines.map((line) => ({ ...line, id: randomUUID(), prescriptionId: id })),
    };
  });
  for (const prescription of prescriptions) await insertPrescription(context, prescription);
  return prescriptions;
}
