import { calculateAmount, sumAmounts } from '../common/decimal';
import type { LocalizedText } from '../common/language';
import { describeIssue } from '../common/validationMessages';
import type { CatalogItem } from '../pharmacy/item.api';
import type { LineDraft, PrescriptionDraft } from '../visits/draft';
import { lineInput, prescriptionInput } from './prescription.schema';
import { calculateLineQuantity } from './quantity';
import { findSafetyWarnings, type SafetyWarning } from './safetyWarnings';
import { findDuplicateHerbs, findRepeatedItems, findShortages } from './warnings';

export interface LineReview {
  line: LineDraft;
  /** Undefined if the item has been deleted, or its unit is no longer the line's. */
  item: CatalogItem | undefined;
  problem?: { field: string; text: LocalizedText };
  qty: string;
  amount: string;
  isDuplicate: boolean;
  shortage?: string;
  warnings: SafetyWarning[];
}

export interface PrescriptionReview {
  draft: PrescriptionDraft;
  lines: LineReview[];
  warnings: SafetyWarning[];
  total: string;
}

interface ReviewContext {
  itemsById: ReadonlyMap<string, CatalogItem>;
  allergies: string;
  lowStockWarn: boolean;
  /** The items of prescriptions that the visit already has. */
  existingItemIds?: readonly string[];
}

const parsedLines = new WeakMap<LineDraft, ReturnType<typeof lineInput.safeParse>>();

/** A keystroke replaces one line, so the others need no second parse. */
function parseLine(line: LineDraft) {
  const result = parsedLines.get(line) ?? lineInput.safeParse(line, { reportInput: true });
  parsedLines.set(line, result);
  return result;
}

/** A line that is not valid yet counts as quantity 0. */
function priceLine(
  draft: PrescriptionDraft,
  packets: number,
  line: LineDraft,
  catalogItem?: CatalogItem,
) {
  const item = catalogItem?.unit === line.unit ? catalogItem : undefined;
  const { data, error } = parseLine(line);
  const issue = error?.issues[0];
  const qty = data ? calculateLineQuantity({ type: draft.type, packets }, data) : '0';
  return {
    line,
    item,
    qty,
    itemId: line.itemId,
    dose: data?.dose ?? '0',
    amount: calculateAmount(qty, item?.price ?? 0),
    problem: issue && { field: String(issue.path[0]), text: describeIssue(issue) },
  };
}

/** Prices a visit's half-typed prescriptions, and applies the rules that Finish will apply. */
export function reviewPrescriptionDrafts(
  drafts: readonly PrescriptionDraft[],
  { itemsById, allergies, lowStockWarn, existingItemIds = [] }: ReviewContext,
): PrescriptionReview[] {
  const priced = drafts.map((draft) => {
    const packets = prescriptionInput.shape.packets.safeParse(draft.packets).data ?? 0;
    return {
      draft,
      lines: draft.lines.map((line) => priceLine(draft, packets, line, itemsById.get(line.itemId))),
    };
  });
  const allLines = priced.flatMap(({ lines }) => lines);
  const visitItems = [...allLines.map(({ itemId }) => itemId), ...existingItemIds].flatMap(
    (id) => itemsById.get(id) ?? [],
  );
  const shortages = findShortages(lowStockWarn ? allLines : [], itemsById);

  const westernLines = drafts.flatMap(({ type, lines }) => (type === 'western' ? lines : []));
  const repeatedMedicines = findRepeatedItems(westernLines);

  return priced.map(({ draft, lines }) => {
    const duplicates = draft.type === 'western' ? repeatedMedicines : findDuplicateHerbs(draft);
    const knownLines = lines.flatMap(({ item, dose }) => (item ? { item, dose } : []));
    const warnings = findSafetyWarnings(
      { type: draft.type, lines: knownLines },
      visitItems,
      allergies,
    );
    return {
      draft,
      warnings,
      total: sumAmounts(lines.map((line) => line.amount)),
      lines: lines.map((line) => ({
        ...line,
        isDuplicate:
          duplicates.has(line.itemId) ||
          (draft.type === 'western' && existingItemIds.includes(line.itemId)),
        shortage: shortages.get(line.itemId),
        warnings: warnings.filter(({ itemId }) => itemId === line.itemId),
      })),
    };
  });
}
