import { hasShortage } from '@loquat/domain/pharmacy/allocation';
import {
  prescriptionApi,
  type PrescriptionDetail,
} from '@loquat/domain/prescriptions/prescription.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { useEffect, useState } from 'react';
import { ActionMenu, Button, CheckboxRow, FormDialog, FormText } from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePrescriptionStrings } from '../locales';
import { usePrintAction } from '../services/prescription.service';

const DOUBLE_TAP_TIMEOUT_MS = 700;

interface ReasonDialogProps {
  id: string;
  onClose: () => void;
}

function CancelDialog({ id, sendBack, onClose }: ReasonDialogProps & { sendBack: boolean }) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const form = useApiForm(prescriptionApi.cancel, {
    defaultValues: { id, sendBack, reason: '' },
    onSuccess: onClose,
  });
  const title = t(sendBack ? 'sendBack' : 'cancelPrescription');
  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="reason"
        label={common('reason')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

function UndoDialog({ id, onClose }: ReasonDialogProps) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const [isStillHere, setIsStillHere] = useState(false);
  const form = useApiForm(prescriptionApi.undoDispense, {
    defaultValues: { id, reason: '' },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={t('undo')}
      submitLabel={t('undo')}
      disabled={!isStillHere}
      form={form}
      onClose={onClose}
    >
      <CheckboxRow
        label={t('stillHere')}
        hint={t('stillHereHint')}
        value={isStillHere}
        onChange={setIsStillHere}
      />
      <FormText control={form.control} name="reason" label={common('reason')} />
    </FormDialog>
  );
}

/** Dispense appears where Next was, so the second tap of a double tap must not reach it. */
function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPast(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isPast;
}

export function DispenseActions({
  prescription,
  onNext,
}: {
  prescription: PrescriptionDetail;
  onNext?: () => void;
}) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const { staff, today, isAllowed } = useStaffSession();
  const { id, status, allocations } = prescription;
  const isPastDoubleTap = useIsPastDoubleTap();
  const dispensing = useApiMutation(prescriptionApi.dispense);
  const printAction = usePrintAction(prescriptionApi.print, id, common('print'));
  const billAction = usePrintAction(visitApi.printBill, prescription.visitId, t('printBill'));
  const [dialog, setDialog] = useState<'sendBack' | 'cancel' | 'undo'>();
  const closeDialog = () => setDialog(undefined);

  const isPending = status === 'pending';
  const canMoveStock = isAllowed('manageStock');
  const canCancel = isPending && (canMoveStock || prescription.doctorId === staff.id);
  const picks = allocations.flatMap((allocation) => allocation.picks);

  return (
    <>
      <ActionMenu
        actions={[
          billAction,
          canCancel && {
            icon: 'x-circle',
            label: t('cancelPrescription'),
            needsServer: true,
            onPress: () => setDialog('cancel'),
          },
        ]}
      />
      {canMoveStock && isPending && (
        <Button
          needsServer
          icon="corner-up-left"
          label={t('sendBack')}
          onPress={() => setDialog('sendBack')}
        />
      )}
      {canMoveStock && prescription.dispensedOn === today && (
        <Button needsServer icon="rotate-ccw" label={t('undo')} onPress={() => setDialog('undo')} />
      )}
      <Button {...printAction} />
      {canMoveStock && isPending && (
        <Button
          variant="main"
          needsServer
          icon="check"
          label={t('dispense')}
          busy={dispensing.isPending}
          disabled={!isPastDoubleTap || allocations.some(hasShortage)}
          onPress={() => dispensing.run({ id, picks })}
        />
      )}
      {!isPending && onNext && (
        <Button variant="primary" icon="arrow-right" label={t('next')} onPress={onNext} />
      )}
      {dialog === 'undo' && <UndoDialog id={id} onClose={closeDialog} />}
      {(dialog === 'sendBack' || dialog === 'cancel') && (
        <CancelDialog id={id} sendBack={dialog === 'sendBack'} onClose={closeDialog} />
      )}
    </>
  );
}
