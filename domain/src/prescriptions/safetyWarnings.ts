import { z } from 'zod';
import { Decimal } from '../common/decimal';
import type { LocalizedText } from '../common/language';
import type { Item } from '../pharmacy/item.api';
import { matchesAllergy } from './allergies';
import { findIncompatibilityRule } from './incompatibility';

export const safetyWarningSchema = z.object({
  /** Identifies the warning when the doctor confirms it. Both herbs of a pair share one key. */
  key: z.string(),
  kind: z.enum(['allergy', 'incompatible', 'overDose']),
  itemId: z.string(),
  itemName: z.string(),
  /** The other herb and the rule, or the maximum dose with its unit. */
  detail: z.string(),
});
export type SafetyWarning = z.infer<typeof safetyWarningSchema>;

type CheckedItem = Pick<Item, 'id' | 'name' | 'unit' | 'maxDose' | 'herbGroup'>;

interface CheckedLine {
  item: CheckedItem;
  dose: string;
}

export function createWarning(
  kind: SafetyWarning['kind'],
  item: Pick<Item, 'id' | 'name'>,
  detail: string,
  keyParts = [item.id],
): SafetyWarning {
  return { key: [kind, ...keyParts].join(':'), kind, itemId: item.id, itemName: item.name, detail };
}

function findIncompatibilities(item: CheckedItem, visitItems: readonly CheckedItem[]) {
  return visitItems.flatMap((other) => {
    const rule =
      item.herbGroup && other.herbGroup && findIncompatibilityRule(item.herbGroup, other.herbGroup);
    if (!rule) return [];
    const pairIds = [item.id, other.id].sort();
    return createWarning('incompatible', item, `${other.name} (${rule})`, pairIds);
  });
}

/** A herb listed twice is decocted together, so its doses add up. */
function calculateSingleDose(type: string, lines: readonly CheckedLine[], itemId: string): Decimal {
  const doses = lines.filter((line) => line.item.id === itemId).map((line) => line.dose);
  return type === 'herbal' ? Decimal.sum(...doses) : Decimal.max(...doses);
}

function getDistinctItems(items: readonly CheckedItem[]): CheckedItem[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** The warnings of one prescription. `visitItems` holds the items of every prescription. */
export function findSafetyWarnings(
  { type, lines }: { type: string; lines: readonly CheckedLine[] },
  visitItems: readonly CheckedItem[],
  allergies: string,
): SafetyWarning[] {
  const groupedHerbs = getDistinctItems(visitItems.filter((item) => item.herbGroup));
  return getDistinctItems(lines.map((line) => line.item)).flatMap((item) => {
    const warnings = findIncompatibilities(item, groupedHerbs);
    if (matchesAllergy(allergies, item.name)) warnings.push(createWarning('allergy', item, ''));
    if (item.maxDose && calculateSingleDose(type, lines, item.id).gt(item.maxDose)) {
      warnings.push(createWarning('overDose', item, `${item.maxDose} ${item.unit}`));
    }
    return warnings;
  });
}

export function getDistinctWarnings<Warning extends SafetyWarning>(warnings: Warning[]): Warning[] {
  return [...new Map(warnings.map((warning) => [warning.key, warning])).values()];
}

export function describeWarning({ kind, detail }: SafetyWarning): LocalizedText {
  switch (kind) {
    case 'allergy':
      return { en: 'Matches a recorded allergy', zh: '与已记录的过敏史相符' };
    case 'incompatible':
      return { en: `Incompatible with ${detail}`, zh: `不宜与${detail}同用` };
    case 'overDose':
      return { en: `Above the maximum of ${detail}`, zh: `超过最大剂量 ${detail}` };
  }
}
