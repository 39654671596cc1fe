import { formatQuantity } from '@loquat/domain/common/formatting';
import { batchApi, type Batch, type BatchChange } from '@loquat/domain/pharmacy/batch.api';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { useWatch } from 'react-hook-form';
import {
  AppText,
  Dialog,
  FieldRow,
  FormDialog,
  FormNumber,
  FormText,
  ListRow,
  QueryList,
} from '@/components/ui';
import { PatientRow } from '@/features/patients/components/PatientRow';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePharmacyStrings } from '../locales';
import { ExpiryBadge } from './ExpiryBadge';
import { FormExpiry } from './FormExpiry';

interface BatchDialogProps {
  batch: Batch;
  onClose: () => void;
}

function BatchSummary({ batch: { item, batchNo, qtyOnHand, expiry } }: { batch: Batch }) {
  const t = usePharmacyStrings();
  return (
    <ListRow
      title={formatItemLabel(item)}
      subtitle={joinDetails(t('batchNamed', { batchNo }), formatQuantity(qtyOnHand, item.unit))}
    >
      <ExpiryBadge expiry={expiry} />
    </ListRow>
  );
}

export function RemoveStockDialog({
  batch,
  action,
  onClose,
}: BatchDialogProps & { action: 'writeOff' | 'returnToSupplier' }) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const { today } = useStaffSession();
  const form = useApiForm(stockApi.removeFromBatch, {
    defaultValues: {
      batchId: batch.id,
      type: action === 'writeOff' ? 'expire' : 'return',
      qty: batch.qtyOnHand,
      reason: isExpired(batch.expiry, today) ? t('expired') : batch.holdReason,
    },
    onSuccess: onClose,
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });
  return (
    <FormDialog
      title={t(action)}
      submitLabel={t(action)}
      disabled={!reason?.trim()}
      form={form}
      onClose={onClose}
    >
      <BatchSummary batch={batch} />
      <FormNumber control={control} name="qty" label={t('quantity')} suffix={batch.item.unit} />
      <FormText
        control={control}
        name="reason"
        label={common('reason')}
        hint={reason ? undefined : t('reasonRequired')}
      />
    </FormDialog>
  );
}

function BatchChangeRow({
  change: { before, after, reason, at, staffName },
}: {
  change: BatchChange;
}) {
  const t = usePharmacyStrings();
  const { formatDay } = useFormat();
  const title = joinDetails(
    before.held !== after.held && t(after.held ? 'hold' : 'release'),
    before.batchNo !== after.batchNo && `${before.batchNo} → ${after.batchNo}`,
    before.expiry !== after.expiry && `${formatDay(before.expiry)} → ${formatDay(after.expiry)}`,
    reason,
  );
  return (
    <ListRow isProse title={title} subtitle={joinDetails(formatDay(at, 'dateTime'), staffName)} />
  );
}

export function UpdateBatchDialog({
  batch,
  action,
  onClose,
}: BatchDialogProps & { action: 'hold' | 'release' | 'correct' }) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const { id, batchNo, expiry } = batch;
  const changes = useApiQuery(batchApi.listChanges, { id }).data?.items;
  const form = useApiForm(batchApi.update, {
    defaultValues: {
      id,
      reason: '',
      ...(action === 'correct' ? { batchNo, expiry } : { held: action === 'hold' }),
    },
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormDialog title={t(action)} form={form} onClose={onClose}>
      <BatchSummary batch={batch} />
      {action === 'correct' && (
        <FieldRow>
          <FormText basis={180} control={control} name="batchNo" label={t('batchNo')} />
          <FormExpiry control={control} name="expiry" />
        </FieldRow>
      )}
      <FormText control={control} name="reason" label={common('reason')} />
      {changes?.map((change) => (
        <BatchChangeRow key={change.id} change={change} />
      ))}
    </FormDialog>
  );
}

export function RecipientsDialog({ batch, onClose }: BatchDialogProps) {
  const t = usePharmacyStrings();
  const { formatDay } = useFormat();
  const recipients = useApiQuery(batchApi.listRecipients, { id: batch.id });
  return (
    <Dialog hasList title={t('recipients')} onClose={onClose}>
      <BatchSummary batch={batch} />
      <QueryList
        query={recipients}
        getKey={(row) => row.patientId}
        empty={{ icon: 'users', text: t('noRecipients') }}
        renderRow={({ patient, qty, lastDispensedAt }) => (
          <PatientRow patient={patient}>
            <AppText>
              {joinDetails(formatDay(lastDispensedAt), formatQuantity(qty, batch.item.unit))}
            </AppText>
          </PatientRow>
        )}
      />
    </Dialog>
  );
}
