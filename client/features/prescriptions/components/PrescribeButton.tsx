import { describeWarning } from '@loquat/domain/prescriptions/safetyWarnings';
import { useState } from 'react';
import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import type { PrescriptionEditorState } from '../hooks/usePrescriptionEditor';
import { usePrescriptionStrings } from '../locales';

interface PrescribeButtonProps {
  label: string;
  editor: PrescriptionEditorState;
  busy: boolean;
  /** Checks the rest of the screen. Returning false stops the press. */
  checkForm?: () => boolean;
  onPrescribe: (confirmedWarnings: string[]) => void;
}

/** Checks the lines, and asks once about any safety warnings, before it prescribes. */
export function PrescribeButton({
  label,
  editor,
  busy,
  checkForm = () => true,
  onPrescribe,
}: PrescribeButtonProps) {
  const t = usePrescriptionStrings();
  const language = useLanguage();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAndPrescribe() {
    setIsConfirming(false);
    onPrescribe(editor.warnings.map((warning) => warning.key));
  }

  function handlePress() {
    if (!checkForm() || !editor.checkLines()) return;
    if (editor.warnings.length > 0) setIsConfirming(true);
    else onPrescribe([]);
  }

  return (
    <>
      <Button
        variant="main"
        needsServer
        icon="check-circle"
        label={label}
        busy={busy}
        onPress={handlePress}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('checkWarnings')}
          message={t('confirmHint')}
          confirm={{ label: t('confirmWarnings'), onPress: confirmAndPrescribe }}
          onClose={() => setIsConfirming(false)}
        >
          {editor.warnings.map((warning) => (
            <Notice
              key={warning.key}
              tone="error"
              text={`${warning.itemName}: ${describeWarning(warning)[language]}`}
            />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
