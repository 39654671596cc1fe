import type { Visit, VisitDetail } from '@loquat/domain/visits/visit.api';
import { useState } from 'react';
import { Button, Column, Dialog, EmptyHint, ListRow, QueryView } from '@/components/ui';
import { toPrescriptionDraft } from '@/features/prescriptions/draftEdits';
import { usePrescriptionFormat } from '@/features/prescriptions/hooks/usePrescriptionFormat';
import { useFormat } from '@/shared/i18n/useFormat';
import { showToast } from '@/shared/toast';
import { useVisitStrings } from '../locales';
import { editDraft, getDraft } from '../services/draft.service';
import { usePatientVisits } from '../services/visit.service';
import { VisitRecord } from './VisitRecord';

const SHOWN_VISIT_COUNT = 10;

function listIssuedPrescriptions({ prescriptions }: Visit) {
  return prescriptions.filter(({ status }) => status !== 'cancelled');
}

function serializeItemIds({ lines }: { lines: { itemId: string }[] }): string {
  return lines.map((line) => line.itemId).join();
}

interface EarlierVisitsProps {
  visit: VisitDetail;
  /** Receives the key of the prescription that a repeat added. */
  onRepeated: (key: string | undefined) => void;
}

export function EarlierVisits({ visit, onRepeated }: EarlierVisitsProps) {
  const t = useVisitStrings();
  const { formatDay } = useFormat();
  const { formatContents } = usePrescriptionFormat();
  const visits = usePatientVisits(visit.patientId);
  const [openedId, setOpenedId] = useState<string>();
  const closedVisits =
    visits.data?.items.filter(({ status }) => status === 'closed').slice(0, SHOWN_VISIT_COUNT) ??
    [];
  const openedVisit = closedVisits.find(({ id }) => id === openedId);

  function repeatVisit(earlier: Visit) {
    // A second tap must not double the medicine.
    const draftedContents = new Set(getDraft(visit).prescriptions.map(serializeItemIds));
    const copies = listIssuedPrescriptions(earlier)
      .filter((prescription) => !draftedContents.has(serializeItemIds(prescription)))
      .map(toPrescriptionDraft);
    if (copies.length === 0) return showToast(t('alreadyRepeated'));
    editDraft(visit, ({ prescriptions, texts }) => ({
      prescriptions: [...prescriptions.filter(({ lines }) => lines.length > 0), ...copies],
      texts: { ...texts, diagnosis: texts.diagnosis || earlier.diagnosis },
    }));
    onRepeated(copies[0]?.key);
  }

  return (
    <QueryView query={visits}>
      {() => (
        <>
          {closedVisits.length === 0 && <EmptyHint icon="clock" text={t('noVisits')} />}
          {closedVisits.map((earlier) => {
            const contents = listIssuedPrescriptions(earlier).map(formatContents);
            return (
              <Column key={earlier.id}>
                <ListRow
                  title={earlier.diagnosis || t('noDiagnosis')}
                  subtitle={[formatDay(earlier.date), ...contents].join('\n')}
                  onPress={() => setOpenedId(earlier.id)}
                />
                {contents.length > 0 && (
                  <Button icon="repeat" label={t('repeat')} onPress={() => repeatVisit(earlier)} />
                )}
              </Column>
            );
          })}
          {openedVisit && (
            <Dialog title={formatDay(openedVisit.date)} onClose={() => setOpenedId(undefined)}>
              <VisitRecord visit={openedVisit} />
            </Dialog>
          )}
        </>
      )}
    </QueryView>
  );
}
