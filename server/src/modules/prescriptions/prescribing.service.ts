import { randomUUID } from 'node:crypto';
import { calculateAmount, sumAmounts } from '@loquat/domain/common/decimal';
import type {
  LineInput,
  Prescription,
  PrescriptionInput,
} from '@loquat/domain/prescriptions/prescription.schema';
import { calculateLineQuantity } from '@loquat/domain/prescriptions/quantity';
import { findSafetyWarnings } from '@loquat/domain/prescriptions/safetyWarnings';
import type { Selectable } from 'kysely';
import type { ClinicContext } from '../../shared/context';
import { createFieldError } from '../../shared/errors';
import { lockItemsForPrescribing } from '../pharmacy/item.model';
import { requireActiveItem } from '../pharmacy/item.service';
import type { ItemTable } from '../pharmacy/pharmacy.tables';
import { insertPrescriptions } from './prescriptionWrite.model';

interface PrescribingRequest {
  visit: { id: string; patient: { allergies: string } };
  /** `fieldPrefix` locates the prescription in the request body, for field errors. */
  inputs: (PrescriptionInput & { fieldPrefix: string })[];
  confirmedWarnings: string[];
  /** The items of the visit's existing prescriptions, which count for incompatibility. */
  existingItemIds?: string[];
}

/** Pairs each line with its item, and refuses a dose in any unit but the item's own. */
export function attachItems(
  lines: LineInput[],
  items: Selectable<ItemTable>[],
  fieldPrefix: string,
) {
  return lines.map((line, index) => {
    const item = requireActiveItem(items.find(({ id }) => id === line.itemId));
    if (line.unit !== item.unit) {
      throw createFieldError(`${fieldPrefix}lines.${index}.unit`, {
        en: `${item.name} is dosed in ${item.unit}.`,
        zh: `${item.name}的剂量单位是${item.unit}。`,
      });
    }
    return { item, ...line };
  });
}

export async function createPrescriptions(
  context: ClinicContext,
  { visit, inputs, confirmedWarnings, existingItemIds = [] }: PrescribingRequest,
): Promise<Prescription[]> {
  if (inputs.length === 0) return [];
  const itemIds = inputs.flatMap((input) => input.lines.map((line) => line.itemId));
  const items = await lockItemsForPrescribing(context, [...itemIds, ...existingItemIds]);

  const prescriptions = inputs.map(({ fieldPrefix, ...input }): Prescription => {
    const id = randomUUID();
    const checked = { type: input.type, lines: attachItems(input.lines, items, fieldPrefix) };
    // Name and price are copied, so that later edits of an item change no prescription.
    const lines = checked.lines.map(({ item: { name, strength, price }, ...line }) => {
      const qty = calculateLineQuantity(input, line);
      const amount = calculateAmount(qty, price);
      return { id: randomUUID(), prescriptionId: id, name, strength, price, qty, amount, ...line };
    });
    const warnings = findSafetyWarnings(checked, items, visit.patient.allergies).map((warning) => ({
      ...warning,
      confirmed: confirmedWarnings.includes(warning.key),
    }));

    return {
      ...input,
      id,
      lines,
      warnings,
      visitId: visit.id,
      status: 'pending',
      total: sumAmounts(lines.map((line) => line.amount)),
      createdAt: context.now.toISOString(),
      dispensedAt: null,
      cancellation: null,
      sentBack: false,
    };
  });
  await insertPrescriptions(context, prescriptions);
  return prescriptions;
}
