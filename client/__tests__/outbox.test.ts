import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeTypedNote, submitNote } from '@/features/patients/services/note.service';
import { editDraft } from '@/features/visits/services/draft.service';
import { callApi } from '@/shared/api/callApi';
import { http } from '@/shared/api/http';
import { useIsOffline } from '@/shared/offline/connectivity';
import { flushOutbox } from '@/shared/offline/outboxSender';
import { useOutboxStore } from '@/shared/offline/outboxStore';
import { createFixture, signInAs } from './support/standIn';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createFixture('clinic');
  await signInAs(clinic.doctor);
  patient = await callApi(patientApi.create, { name: 'Wang Fang', gender: 'female' });
});

function writeNoteOffline(text, subject = patient) {
  useIsOffline.setState(true, true);
  storeTypedNote(subject, text);
  submitNote(subject.id);
  useIsOffline.setState(false, true);
}

async function listNoteTexts() {
  const { items } = await callApi(patientApi.listNotes, { id: patient.id });
  return items.map((note) => note.text).reverse();
}

/** Runs `interceptor` on the next response only. */
function interceptNextResponse(interceptor) {
  const interceptorId = http.interceptors.response.use((response) => {
    http.interceptors.response.eject(interceptorId);
    return interceptor(response);
  });
}

test('notes survive a restart and arrive in order', async () => {
  writeNoteOffline('first');
  writeNoteOffline('second');
  await signInAs(clinic.doctor);
  await flushOutbox();
  expect(await listNoteTexts()).toEqual(['first', 'second']);
});

test('a note whose reply is replaced by a captive portal is resent, and stored once', async () => {
  writeNoteOffline('first');
  interceptNextResponse((response) => ({ ...response, data: '<html>Sign in to Wi-Fi</html>' }));
  await flushOutbox();
  expect(useOutboxStore.getState().entries).toHaveLength(1);
  await flushOutbox();
  expect(await listNoteTexts()).toEqual(['first']);
});

test('a note that is still being typed is stored but not sent', async () => {
  storeTypedNote(patient, 'unfinish');
  await signInAs(clinic.doctor);
  await flushOutbox();
  expect(useOutboxStore.getState().entries).toMatchObject([{ input: { text: 'unfinish' } }]);
});

test("the next user neither sees nor sends the previous user's notes", async () => {
  writeNoteOffline('private');
  await signInAs(clinic.desk);
  expect(useOutboxStore.getState().entries).toEqual([]);
  await flushOutbox();
  expect(await listNoteTexts()).toEqual([]);
});

test('a refused note is kept and does not block later ones', async () => {
  const deleted = await callApi(patientApi.create, { name: 'Liu Yang', gender: 'male' });
  await callApi(patientApi.delete, { id: deleted.id });
  writeNoteOffline('refused', deleted);
  writeNoteOffline('accepted');
  await flushOutbox();
  expect(await listNoteTexts()).toEqual(['accepted']);
  expect(useOutboxStore.getState().entries).toMatchObject([
    { input: { text: 'refused' }, refusal: { en: 'This record was not found.' } },
  ]);
});

test('text typed while a draft is being sent is sent next', async () => {
  const ticket = await callApi(ticketApi.create, {
    patientId: patient.id,
    doctorId: clinic.doctor.id,
  });
  const { id } = await callApi(visitApi.start, { ticketId: ticket.id });
  const visit = await callApi(visitApi.get, { id });
  editDraft(visit, () => ({ texts: { notes: 'Whee' } }));
  interceptNextResponse((response) => {
    editDraft(visit, () => ({ texts: { notes: 'Wheezing' } }));
    return response;
  });
  await flushOutbox();
  await flushOutbox();
  expect(await callApi(visitApi.get, { id })).toMatchObject({
    draft: { texts: { notes: 'Wheezing' } },
    addenda: [],
  });
});

test('an entry stored in format v1 is sent', async () => {
  const id = '0b8f1c52-6d0e-4f0b-9a51-3c1f7d2e9a10';
  const entry = `{"id":"${id}","kind":"note","patientName":"Wang Fang","queuedAt":1,"input":{"id":"${patient.id}","text":"stored by 1.0","clientNoteId":"${id}"}}`;
  await AsyncStorage.setItem(`loquat:outbox:v1:${clinic.doctor.userId}:${id}`, entry);
  await signInAs(clinic.doctor);
  await flushOutbox();
  expect(await listNoteTexts()).toEqual(['stored by 1.0']);
});
