import { Decimal } from '../common/decimal';
import { mergeDemands, type Demand } from '../pharmacy/allocation';
import type { PrescriptionType } from './prescription.schema';

/** Returns the ids of the items on two or more lines of a herbal prescription. */
export function findDuplicateHerbs(prescription: {
  type: PrescriptionType;
  lines: readonly { itemId: string }[];
}): Set<string> {
  return findRepeatedItems(prescription.type === 'herbal' ? prescription.lines : []);
}

export function findRepeatedItems(lines: readonly { itemId: string }[]): Set<string> {
  const itemIds = lines.map((line) => line.itemId);
  return new Set(itemIds.filter((itemId, index) => itemIds.indexOf(itemId) !== index));
}

/** Maps item id to shortage. `demands` holds every line of the visit. */
export function findShortages(
  demands: readonly Demand[],
  itemsById: ReadonlyMap<string, { usableQty: string }>,
): Map<string, string> {
  const shortages = new Map<string, string>();
  for (const { itemId, qty } of mergeDemands(demands)) {
    const shortage = new Decimal(qty).minus(itemsById.get(itemId)?.usableQty ?? 0);
    if (shortage.gt(0)) shortages.set(itemId, shortage.toFixed());
  }
  return shortages;
}
