import { formatPhone } from '@loquat/domain/common/formatting';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { importApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { useState } from 'react';
import {
  Button,
  CheckboxRow,
  Dialog,
  QueryList,
  SearchField,
  SubmitButton,
  toggleValue,
} from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useAsyncAction } from '@/shared/useAsyncAction';
import { usePatientStrings } from '../locales';
import { useContacts, type DeviceContact } from '../services/contact.service';

function ContactDialog({ contacts, onClose }: { contacts: DeviceContact[]; onClose: () => void }) {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const [search, setSearch] = useState('');
  const [selectedRowNumbers, setSelectedRowNumbers] = useState<number[]>([]);
  const sourceRows = contacts.map((contact, index) => ({
    rowNumber: index + 1,
    cells: { ...contact },
  }));
  const check = useApiQuery(
    importApi.checkPatients,
    { rows: sourceRows },
    { skipOfflineCache: true },
  );
  const creation = useApiMutation(patientApi.create);

  const rows = check.data?.rows;
  const matches = rows?.filter(({ name, phone }) =>
    normalizeSearchTerm(`${name}${phone ?? ''}`).includes(normalizeSearchTerm(search)),
  );

  async function importSelected() {
    for (const { rowNumber, cells } of sourceRows.filter((row) =>
      selectedRowNumbers.includes(row.rowNumber),
    )) {
      await creation.mutateAsync({ ...cells, gender: 'unknown' });
      // After a failure, a retry imports only the remaining contacts.
      setSelectedRowNumbers((numbers) => toggleValue(numbers, rowNumber));
    }
    onClose();
  }

  return (
    <Dialog
      hasList
      title={t('importContacts')}
      error={creation.error}
      onClose={onClose}
      actions={
        <SubmitButton
          form={{ ...creation, submit: () => importSelected().catch(() => undefined) }}
          label={t('importSelected', { count: selectedRowNumbers.length })}
          disabled={selectedRowNumbers.length === 0}
        />
      }
    >
      <SearchField label={common('search')} value={search} onChangeText={setSearch} />
      <QueryList
        query={{ ...check, data: matches && { items: matches } }}
        getKey={(row) => String(row.rowNumber)}
        empty={{ icon: 'users', text: t('noContacts') }}
        renderRow={(row) => (
          <CheckboxRow
            label={row.cells.name ?? ''}
            hint={joinDetails(
              row.phone && formatPhone(row.phone),
              row.isExistingPatient && t('alreadyPatient'),
            )}
            disabled={row.problems.length > 0}
            value={selectedRowNumbers.includes(row.rowNumber)}
            onChange={() => setSelectedRowNumbers(toggleValue(selectedRowNumbers, row.rowNumber))}
          />
        )}
      />
    </Dialog>
  );
}

/** Hidden where contacts are unavailable, or access to them was refused. */
export function ContactImportButton() {
  const t = usePatientStrings();
  const { isAvailable, requestContacts } = useContacts();
  const [contacts, setContacts] = useState<DeviceContact[]>();
  const loading = useAsyncAction(async () => setContacts(await requestContacts()));
  if (!isAvailable) return null;
  return (
    <>
      <Button
        needsServer
        icon="book"
        label={t('importContacts')}
        busy={loading.isPending}
        onPress={loading.run}
      />
      {contacts && <ContactDialog contacts={contacts} onClose={() => setContacts(undefined)} />}
    </>
  );
}
