import {
  MAX_PRESCRIPTION_COUNT,
  PRESCRIPTION_TYPES,
} from '@loquat/domain/prescriptions/prescription.schema';
import { useState } from 'react';
import { ActionMenu, Chip, ChipGroup, ConfirmDialog, IconButton, Row } from '@/components/ui';
import { joinDetails } from '@/shared/i18n/useFormat';
import type { PrescriptionEditorState } from '../hooks/usePrescriptionEditor';
import { usePrescriptionStrings } from '../locales';
import { FormulaDialog } from './FormulaDialog';

export function PrescriptionToolbar({ editor }: { editor: PrescriptionEditorState }) {
  const t = usePrescriptionStrings();
  const [dialog, setDialog] = useState<'formulas' | 'remove'>();
  const closeDialog = () => setDialog(undefined);
  const activeDraft = editor.active?.draft;
  const tabs = editor.reviews.map(({ draft }) => ({
    value: draft.key,
    label: joinDetails(t(draft.type), String(draft.lines.length)),
  }));

  function removeActiveDraft() {
    if (activeDraft) editor.removePrescription(activeDraft.key);
    closeDialog();
  }

  return (
    <Row wrap align="flex-start">
      <Row wrap basis={150}>
        {activeDraft && (
          <ChipGroup
            isTabs
            label={t('prescriptions')}
            options={tabs}
            value={activeDraft.key}
            onChange={editor.selectPrescription}
          />
        )}
        <ActionMenu
          actions={PRESCRIPTION_TYPES.map((type) => ({
            label: t(type),
            onPress: () => editor.addPrescription(type),
          }))}
          renderTrigger={(openMenu) => (
            <Chip
              icon="plus"
              label={t('addPrescription')}
              disabled={tabs.length >= MAX_PRESCRIPTION_COUNT}
              onPress={openMenu}
            />
          )}
        />
      </Row>
      <Row>
        <Chip icon="bookmark" label={t('formulas')} onPress={() => setDialog('formulas')} />
        {activeDraft && (
          <IconButton
            icon="trash-2"
            label={t('removePrescription')}
            onPress={activeDraft.lines.length > 0 ? () => setDialog('remove') : removeActiveDraft}
          />
        )}
      </Row>
      {dialog === 'formulas' && (
        <FormulaDialog draft={activeDraft} onApply={editor.applyFormula} onClose={closeDialog} />
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title={t('removePrescription')}
          confirm={{ label: t('remove'), onPress: removeActiveDraft }}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
