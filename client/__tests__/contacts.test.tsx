import { patientApi } from '@loquat/domain/patients/patient.api';
import * as Contacts from 'expo-contacts';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { callApi } from '@/shared/api/callApi';
import { renderApp, WAIT_OPTIONS } from './support/renderApp';
import { createFixture, signInAs } from './support/standIn';

Contacts.Contact.getAllDetails.mockResolvedValue([
  { fullName: 'Wang Fang', phones: [{ number: '138 0013 8000' }] },
  { fullName: '李明', phones: [{ number: '110' }, { number: '139-0013-9000' }] },
  { fullName: 'Plumber', phones: [] },
]);

/** Taps the import button, and answers the system's permission prompt with `status`. */
async function requestImport(status) {
  Contacts.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  Contacts.requestPermissionsAsync.mockImplementation(async () => {
    const permission = { status, granted: status === 'granted' };
    Contacts.getPermissionsAsync.mockResolvedValue(permission);
    return permission;
  });
  await renderApp('/patients');
  fireEvent.press(await screen.findByLabelText('Import from contacts', {}, WAIT_OPTIONS));
}

beforeEach(async () => {
  await signInAs((await createFixture('clinic')).desk);
  await callApi(patientApi.create, { name: 'Wang Fang', gender: 'female', phone: '13800138000' });
});

test('granted: a contact who is already a patient cannot be chosen', async () => {
  await requestImport('granted');
  expect(await screen.findByRole('checkbox', { name: 'Wang Fang' }, WAIT_OPTIONS)).toBeDisabled();
});

test('granted: only the chosen contacts become patients', async () => {
  await requestImport('granted');
  fireEvent.press(await screen.findByRole('checkbox', { name: '李明' }, WAIT_OPTIONS));
  fireEvent.press(screen.getByLabelText('Import 1'));
  await screen.findByText('139 0013 9000 · #2', {}, WAIT_OPTIONS);
  expect((await callApi(patientApi.list, {})).items).toMatchObject([
    { name: '李明' },
    { name: 'Wang Fang' },
  ]);
});

test('refused: the import is hidden', async () => {
  await requestImport('denied');
  await waitFor(
    () => expect(screen.queryAllByLabelText('Import from contacts').length).toBe(0),
    WAIT_OPTIONS,
  );
});
