import { sumAmounts } from '@loquat/domain/common/decimal';
import type { Item } from '@loquat/domain/pharmacy/item.api';
import { reviewPrescriptionDrafts } from '@loquat/domain/prescriptions/draftReview';
import type { FormulaPrescription } from '@loquat/domain/prescriptions/formula.api';
import type { PrescriptionType } from '@loquat/domain/prescriptions/prescription.schema';
import { getDistinctWarnings } from '@loquat/domain/prescriptions/safetyWarnings';
import type { LineDraft, PrescriptionDraft } from '@loquat/domain/visits/draft';
import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useCatalog } from '@/features/pharmacy/services/item.service';
import { useLanguage } from '@/shared/i18n/i18n';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import {
  createLineDraft,
  createPrescriptionDraft,
  editLine,
  getPrescriptionType,
  toPrescriptionDraft,
  upsertDraft,
} from '../draftEdits';
import { usePrescriptionStrings } from '../locales';

interface EditorOptions {
  drafts: PrescriptionDraft[];
  updateDrafts: (update: (drafts: PrescriptionDraft[]) => PrescriptionDraft[]) => void;
  allergies: string;
  existingItemIds?: string[];
}

export type PrescriptionEditorState = ReturnType<typeof usePrescriptionEditor>;

export function usePrescriptionEditor({
  drafts,
  updateDrafts,
  allergies,
  existingItemIds,
}: EditorOptions) {
  const t = usePrescriptionStrings();
  const language = useLanguage();
  const { lowStockWarn } = useStaffSession().clinic;
  const { catalog, itemsById } = useCatalog();
  const [activeKey, setActiveKey] = useState<string>();
  const [newLineKey, setNewLineKey] = useState<string>();
  const [showsProblems, setShowsProblems] = useState(false);

  const reviews = useMemo(
    () => reviewPrescriptionDrafts(drafts, { itemsById, allergies, lowStockWarn, existingItemIds }),
    [drafts, itemsById, allergies, lowStockWarn, existingItemIds],
  );
  const active = reviews.find(({ draft }) => draft.key === activeKey) ?? reviews.at(-1);

  function saveDraft(draft: PrescriptionDraft) {
    updateDrafts((current) => upsertDraft(current, draft));
    setActiveKey(draft.key);
  }

  /** The active prescription if it is of `type`, else another of that type, else a new one. */
  function findTarget(type: PrescriptionType): PrescriptionDraft {
    return (
      [active?.draft, ...drafts].find((draft) => draft?.type === type) ??
      createPrescriptionDraft(type, language)
    );
  }

  function addItem(item: Item) {
    const target = findTarget(getPrescriptionType(item));
    const line = createLineDraft(item, target.lines.at(-1));
    saveDraft({ ...target, lines: [...target.lines, line] });
    setNewLineKey(line.key);
  }

  function applyFormula(formula: FormulaPrescription) {
    const target = findTarget(formula.type);
    const addition = toPrescriptionDraft(formula);
    saveDraft(
      target.lines.length === 0
        ? { ...addition, key: target.key }
        : { ...target, lines: [...target.lines, ...addition.lines] },
    );
  }

  const selectPrescription = useCallback((key: string | undefined) => {
    setActiveKey(key);
    setNewLineKey(undefined);
  }, []);

  /** Shows the first line that cannot be sent. Returns true if there is none. */
  function checkLines(): boolean {
    setShowsProblems(true);
    for (const { draft, lines } of reviews) {
      const invalid = lines.find(({ item, problem }) => !item || problem);
      if (!invalid) continue;
      selectPrescription(draft.key);
      showToast(t('fixLine', { name: invalid.line.name }));
      return false;
    }
    return true;
  }

  return {
    catalog,
    reviews,
    active,
    newLineKey,
    showsProblems,
    total: sumAmounts(reviews.map((review) => review.total)),
    warnings: getDistinctWarnings(reviews.flatMap((review) => review.warnings)),
    filledDrafts: drafts.filter((draft) => draft.lines.length > 0),
    saveDraft,
    addItem: useLatestCallback(addItem),
    applyFormula,
    selectPrescription,
    checkLines,
    addPrescription: (type: PrescriptionType) => saveDraft(createPrescriptionDraft(type, language)),
    removePrescription: (key: string) =>
      updateDrafts((current) => current.filter((draft) => draft.key !== key)),
    editLine: useLatestCallback((key: string, changes: Partial<LineDraft> | null) =>
      updateDrafts((current) => editLine(current, key, changes)),
    ),
  };
}
