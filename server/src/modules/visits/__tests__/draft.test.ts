import { randomUUID } from 'node:crypto';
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

test("a draft that conflicts with another device's becomes an addendum", async ({
  tablet,
  laptop,
}) => {
  await laptop.saveDraft(1, 'from the laptop');
  await tablet.saveDraft(1, 'from the tablet');
  expect(await tablet.getVisit()).toMatchObject({
    draft: { texts: { notes: 'from the laptop' } },
    addenda: [{ text: 'Notes: from the tablet' }],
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
