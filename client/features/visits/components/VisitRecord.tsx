import { formatQuantity } from '@loquat/domain/common/formatting';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { formatDirections } from '@loquat/domain/prescriptions/directions';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import type { Prescription } from '@loquat/domain/prescriptions/prescription.schema';
import { listRecordEntries, toRecordTexts } from '@loquat/domain/visits/record';
import { visitApi, type Visit } from '@loquat/domain/visits/visit.api';
import { formatVitals } from '@loquat/domain/visits/vitals';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  AppText,
  Button,
  Column,
  Field,
  FormDialog,
  FormText,
  IconButton,
  ListRow,
  Money,
  Row,
} from '@/components/ui';
import { PrescriptionStatusBadge } from '@/features/prescriptions/components/PrescriptionStatusBadge';
import { usePrescriptionFormat } from '@/features/prescriptions/hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '@/features/prescriptions/locales';
import { usePrintAction } from '@/features/prescriptions/services/prescription.service';
import { useRecordLayout } from '@/features/templates/services/template.service';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useVisitStrings } from '../locales';

function RecordEntry({ label, text }: { label: string; text: string }) {
  return text ? (
    <Field label={label}>
      <AppText selectable>{text}</AppText>
    </Field>
  ) : null;
}

function IssuedPrescription({
  prescription,
  canCorrect,
}: {
  prescription: Prescription;
  canCorrect: boolean;
}) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const { formatSize } = usePrescriptionFormat();
  const title = formatSize(prescription);
  const printAction = usePrintAction(
    prescriptionApi.print,
    prescription.id,
    `${common('print')} ${title}`,
  );
  const { type, lines, usage, total, status, cancellation } = prescription;
  const isReplaceable = status !== 'dispensed' && cancellation?.cause !== 'replaced';
  const contents =
    type === 'herbal'
      ? lines
          .map(
            (line) =>
              `${line.name} ${formatQuantity(line.dose, line.unit)}${line.usage && ` (${line.usage})`}`,
          )
          .join(', ')
      : lines
          .map((line) => `${formatItemLabel(line)}: ${formatDirections(line, language)}`)
          .join('\n');
  return (
    <Column>
      <ListRow title={title} subtitle={usage}>
        <PrescriptionStatusBadge prescription={prescription} />
        <Money value={total} />
        <IconButton {...printAction} />
        {canCorrect && isReplaceable && (
          <IconButton
            icon="edit-2"
            label={t('reissue')}
            onPress={() => router.navigate(`/reissue/${prescription.id}`)}
          />
        )}
      </ListRow>
      <AppText selectable>{contents}</AppText>
    </Column>
  );
}

function AddendumDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useVisitStrings();
  const form = useApiForm(visitApi.addAddendum, {
    defaultValues: { id, text: '' },
    storageName: `addendum:${id}`,
    onSuccess: onClose,
  });
  function discardAddendum() {
    form.reset();
    onClose();
  }
  return (
    <FormDialog title={t('addAddendum')} form={form} onClose={discardAddendum}>
      <FormText
        control={form.control}
        name="text"
        label={t('addendum')}
        hint={t('addendumHint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

export function VisitRecord({ visit }: { visit: Visit }) {
  const t = useVisitStrings();
  const common = useCommonStrings();
  const prescriptionStrings = usePrescriptionStrings();
  const { language, formatDay, formatMoney } = useFormat();
  const { staff, isAllowed } = useStaffSession();
  const { getLabel } = useRecordLayout();
  const recordAction = usePrintAction(visitApi.printRecord, visit.id, common('print'));
  const billAction = usePrintAction(visitApi.printBill, visit.id, prescriptionStrings('printBill'));
  const [isAddingAddendum, setIsAddingAddendum] = useState(false);
  const canCorrect =
    visit.status === 'closed' && visit.doctorId === staff.id && isAllowed('writeVisits');

  return (
    <>
      {listRecordEntries(toRecordTexts(visit)).map(({ field, text }) => (
        <RecordEntry key={field} label={getLabel(field)} text={text} />
      ))}
      <RecordEntry label={t('vitals')} text={formatVitals(visit.vitals, language)} />
      <RecordEntry
        label={t('services')}
        text={visit.charges
          .map(({ title, qty, amount }) => joinDetails(`${title} × ${qty}`, formatMoney(amount)))
          .join('\n')}
      />
      {visit.prescriptions.map((prescription) => (
        <IssuedPrescription
          key={prescription.id}
          prescription={prescription}
          canCorrect={canCorrect}
        />
      ))}
      {visit.addenda.map(({ id, text, authorName, createdAt }) => (
        <RecordEntry
          key={id}
          label={joinDetails(t('addendum'), authorName, formatDay(createdAt, 'dateTime'))}
          text={text}
        />
      ))}
      <Row wrap>
        <Button {...recordAction} />
        <Button {...billAction} icon="file-text" />
        {canCorrect && (
          <Button
            needsServer
            icon="edit-3"
            label={t('addAddendum')}
            onPress={() => setIsAddingAddendum(true)}
          />
        )}
      </Row>
      {isAddingAddendum && (
        <AddendumDialog id={visit.id} onClose={() => setIsAddingAddendum(false)} />
      )}
    </>
  );
}
