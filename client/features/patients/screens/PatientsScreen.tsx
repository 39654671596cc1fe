import { exportApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  ActionMenu,
  Button,
  Card,
  EmptyHint,
  getId,
  QueryList,
  SearchField,
  SelectableRow,
  SplitScreen,
  type Action,
} from '@/components/ui';
import { useExport } from '@/features/spreadsheets/services/spreadsheet.service';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteParam } from '@/shared/useRouteParam';
import { ContactImportButton } from '../components/ContactImport';
import { DeletedPatientsDialog } from '../components/DeletedPatientsDialog';
import { NewPatientDialog } from '../components/NewPatientDialog';
import { PatientRecord } from '../components/PatientRecord';
import { usePatientIdentityFormat } from '../components/PatientRow';
import { usePatientStrings } from '../locales';
import { usePatientList } from '../services/patientList.service';

export function PatientsScreen() {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const formatIdentity = usePatientIdentityFormat();
  const { isAllowed } = useStaffSession();
  const [selectedId, setSelectedId] = useRouteParam('id');
  const [q, setQ] = useState('');
  const [dialog, setDialog] = useState<'add' | 'deleted'>();
  const patients = usePatientList(q);
  const exportAction = useExport(exportApi.patients, {}, t('title'));

  const closeDialog = () => setDialog(undefined);
  const clearSelection = () => setSelectedId(undefined);
  const addAction: Action | false = isAllowed('editFrontDesk') && {
    icon: 'plus',
    label: common('add'),
    needsServer: true,
    onPress: () => setDialog('add'),
  };
  const adminActions: Action[] = [
    { icon: 'upload', label: t('importFile'), onPress: () => router.navigate('/patients/import') },
    exportAction,
    { icon: 'trash-2', label: t('deleted'), onPress: () => setDialog('deleted') },
  ];

  return (
    <>
      <SplitScreen
        title={t('title')}
        hasSelection={Boolean(selectedId)}
        onClearSelection={clearSelection}
        actions={
          <>
            {isAllowed('administerClinic') && <ActionMenu actions={adminActions} />}
            {addAction && <ContactImportButton />}
            {addAction && <Button variant="main" {...addAction} />}
          </>
        }
        list={
          <>
            <SearchField label={t('search')} value={q} onChangeText={setQ} />
            <QueryList
              query={patients}
              getKey={getId}
              empty={{ icon: 'users', text: t(q ? 'noMatches' : 'empty'), action: addAction }}
              renderRow={(patient) => (
                <SelectableRow
                  title={patient.name}
                  subtitle={formatIdentity(patient)}
                  selected={patient.id === selectedId}
                  onPress={() => setSelectedId(patient.id)}
                />
              )}
            />
          </>
        }
      >
        {selectedId ? (
          <PatientRecord
            key={selectedId}
            id={selectedId}
            listedPatient={patients.data?.items.find(({ id }) => id === selectedId)}
            onDeleted={clearSelection}
          />
        ) : (
          <Card flex={1}>
            <EmptyHint icon="user" text={t('chooseOne')} />
          </Card>
        )}
      </SplitScreen>
      {dialog === 'add' && (
        <NewPatientDialog
          searchText={q}
          onSelect={({ id }) => setSelectedId(id)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'deleted' && <DeletedPatientsDialog onClose={closeDialog} />}
    </>
  );
}
