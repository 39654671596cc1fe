import { randomUUID } from 'node:crypto';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { buildDraft, startVisit } from '@loquat/test/support/factories';
import { test as serverTest } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

function createEditor({ doctor }, id) {
  const editorId = randomUUID();
  return {
    saveDraft: (sequence, notes, baseRevision = 0) =>
      doctor.call(visitApi.saveDraft, {
        id,
        language: 'en',
        draft: buildDraft({ notes }),
        version: { editorId, sequence, baseRevision },
      }),
    savePart: (part, changes, { sequence = 1, ageMs = 0 } = {}) =>
      doctor.call(visitApi.saveDraft, {
        id,
        ageMs,
        language: 'en',
        changedParts: [part],
        draft: { ...buildDraft({}), ...changes },
        version: { editorId, sequence, baseRevision: 0 },
      }),
    finishVisit: (sequence, notes) =>
      doctor.call(visitApi.finish, {
        id,
        language: 'en',
        complaint: '',
        diagnosis: '',
        notes,
        draftVersion: { editorId, sequence, baseRevision: 0 },
      }),
    getVisit: () => doctor.call(visitApi.get, { id }),
  };
}

const test = serverTest.extend({
  visit: async ({ clinic }, use) => use(await startVisit(clinic)),
  tablet: ({ clinic, visit }, use) => use(createEditor(clinic, visit.id)),
  laptop: ({ clinic, visit }, use) => use(createEditor(clinic, visit.id)),
});

test('a delayed earlier draft does not replace a later one', async ({ tablet }) => {
  await tablet.saveDraft(2, 'later');
  await tablet.saveDraft(1, 'earlier');
  expect(await tablet.getVisit()).toMatchObject({
    draft: { texts: { notes: 'later' } },
    addenda: [],
  });
});

test("Finish supersedes its own device's delayed draft", async ({ tablet }) => {
  await tablet.finishVisit(3, 'final');
  await tablet.saveDraft(2, 'unfinished');
  expect(await tablet.getVisit()).toMatchObject({ notes: 'final', addenda: [] });
});

test('a device that has seen the latest draft continues it', async ({ tablet, laptop }) => {
  const { draftRevision } = await tablet.saveDraft(1, 'first');
  expect(await laptop.saveDraft(1, 'continued', draftRevision)).toMatchObject({ outcome: 'saved' });
});

test('edits of different parts on two devices are merged', async ({ tablet, laptop }) => {
  await laptop.savePart('diagnosis', { texts: { diagnosis: 'Cold' } });
  await tablet.savePart('notes', { texts: { notes: 'Off feeds' } }, { ageMs: 60_000 });
  expect(await tablet.getVisit()).toMatchObject({
    draft: { texts: { diagnosis: 'Cold', notes: 'Off feeds' } },
    addenda: [],
  });
});

test("typing over another device's text keeps that text as one addendum", async ({
  tablet,
  laptop,
}) => {
  await laptop.savePart('notes', { texts: { notes: 'from the laptop' } });
  await tablet.savePart('notes', { texts: { notes: 'Mother' } });
  await tablet.savePart('notes', { texts: { notes: 'Mother reports' } }, { sequence: 2 });
  expect(await tablet.getVisit()).toMatchObject({
    draft: { texts: { notes: 'Mother reports' } },
    addenda: [{ text: 'Notes: from the laptop' }],
  });
});

test('an older offline edit does not replace a newer one', async ({ tablet, laptop }) => {
  const buildCharges = (title) => ({ charges: [{ serviceId: randomUUID(), title, qty: 1 }] });
  await laptop.savePart('charges', buildCharges('Cupping'));
  await tablet.savePart('charges', buildCharges('Acupuncture'), { ageMs: 60_000 });
  expect(await tablet.getVisit()).toMatchObject({
    draft: { charges: [{ title: 'Cupping' }] },
    addenda: [{ text: 'Drafted, not charged: Acupuncture × 1' }],
  });
});

test('a draft for a visit closed elsewhere becomes one addendum, however often it is sent', async ({
  tablet,
  laptop,
}) => {
  await laptop.finishVisit(1, 'final');
  await tablet.saveDraft(1, 'written offline');
  await tablet.saveDraft(1, 'written offline');
  expect(await tablet.getVisit()).toMatchObject({
    notes: 'final',
    addenda: [{ text: 'Notes: written offline' }],
  });
});

test("Finish keeps another device's unseen draft as an addendum", async ({ tablet, laptop }) => {
  await laptop.saveDraft(1, 'from the laptop');
  expect((await tablet.finishVisit(1, 'final')).addenda).toMatchObject([
    { text: 'Notes: from the laptop' },
  ]);
});

test('Finish is refused if the allergies changed unseen', async ({ clinic, visit }) => {
  await clinic.desk.call(patientApi.update, {
    id: visit.patientId,
    version: 1,
    allergies: 'Penicillin',
  });
  const input = { id: visit.id, complaint: '', diagnosis: '', shownAllergies: '' };
  expect((await clinic.doctor.send(visitApi.finish, input)).body.code).toBe('ALLERGIES_CHANGED');
});

test('abandoning an empty visit returns its patient to the queue', async ({
  clinic,
  visit,
  tablet,
}) => {
  await tablet.saveDraft(1, ' ');
  await clinic.doctor.call(visitApi.abandon, { id: visit.id });
  expect(await clinic.desk.list(ticketApi.list)).toMatchObject([
    { status: 'waiting', visitId: null },
  ]);
});

test('a visit with text cannot be abandoned', async ({ clinic, visit, tablet }) => {
  await tablet.saveDraft(1, 'Chest pain');
  expect((await clinic.admin.send(visitApi.abandon, { id: visit.id })).body.code).toBe(
    'VISIT_NOT_EMPTY',
  );
});

test("an admin closes a former doctor's visit, and its text is kept", async ({
  clinic,
  visit,
  tablet,
}) => {
  await tablet.saveDraft(1, 'Chest pain');
  await clinic.admin.call(staffApi.update, { id: clinic.doctor.id, active: false });
  await clinic.admin.call(visitApi.abandon, { id: visit.id, language: 'en' });
  expect(await clinic.admin.call(visitApi.get, { id: visit.id })).toMatchObject({
    status: 'closed',
    addenda: [{ text: 'Notes: Chest pain' }],
  });
});
