import {
  MAX_PRESCRIPTION_COUNT,
  PRESCRIPTION_TYPES,
  type PrescriptionType,
} from '@loquat/domain/prescriptions/prescription.schema';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  ActionMenu,
  Chip,
  ChipGroup,
  ConfirmDialog,
  IconButton,
  Row,
  type Option,
} from '@/components/ui';
import { joinDetails } from '@/shared/i18n/useFormat';
import { memoByValue } from '@/shared/memoByValue';
import type { PrescriptionEditorState } from '../hooks/usePrescriptionEditor';
import { usePrescriptionStrings } from '../locales';
import { FormulaDialog } from './FormulaDialog';

interface ToolbarControlsProps {
  tabs: Option<string>[];
  activeKey?: string;
  onSelect: (key: string) => void;
  onAdd: (type: PrescriptionType) => void;
  onRemove: () => void;
  onOpenFormulas: () => void;
}

const ToolbarControls = memoByValue(function ToolbarControls({
  tabs,
  activeKey,
  onSelect,
  onAdd,
  onRemove,
  onOpenFormulas,
}: ToolbarControlsProps) {
  const t = usePrescriptionStrings();
  return (
    <Row wrap align="flex-start">
      <Row wrap basis={150}>
        {activeKey && (
          <ChipGroup
            isTabs
            label={t('prescriptions')}
            options={tabs}
            value={activeKey}
            onChange={onSelect}
          />
        )}
        <ActionMenu
          actions={PRESCRIPTION_TYPES.map((type) => ({
            label: t(type),
            onPress: () => onAdd(type),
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
        <Chip icon="bookmark" label={t('formulas')} onPress={onOpenFormulas} />
        {activeKey && (
          <IconButton icon="trash-2" label={t('removePrescription')} onPress={onRemove} />
        )}
      </Row>
    </Row>
  );
});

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

  const addPrescription = useLatestCallback(editor.addPrescription);
  const openFormulas = useLatestCallback(() => setDialog('formulas'));
  const requestRemoval = useLatestCallback(() =>
    activeDraft?.lines.length ? setDialog('remove') : removeActiveDraft(),
  );

  return (
    <>
      <ToolbarControls
        tabs={tabs}
        activeKey={activeDraft?.key}
        onSelect={editor.selectPrescription}
        onAdd={addPrescription}
        onRemove={requestRemoval}
        onOpenFormulas={openFormulas}
      />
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
    </>
  );
}
