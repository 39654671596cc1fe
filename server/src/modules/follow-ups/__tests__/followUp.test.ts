import { dashboardApi } from '@loquat/domain/dashboard/dashboard.api';
import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { runConcurrently } from '@loquat/test/support/apiCaller';
import { createClosedVisit, createFollowUp } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

test('completing a repeating follow-up twice at once plans one more, and keeps both notes', async ({
  clinic,
}) => {
  const { id } = await createFollowUp(clinic, { note: 'Blood pressure', repeatDays: 30 });
  await runConcurrently(2, () => clinic.desk.send(followUpApi.complete, { id, outcome: 'Stable' }));
  expect(await clinic.desk.list(followUpApi.list)).toMatchObject([
    { status: 'due', due: clinic.getDay(30), note: 'Blood pressure' },
    { status: 'done', note: 'Blood pressure', outcome: 'Stable' },
  ]);
});

test('an unanswered call leaves the follow-up open', async ({ clinic }) => {
  const { id } = await createFollowUp(clinic);
  expect(await clinic.desk.call(followUpApi.recordNoAnswer, { id })).toMatchObject({
    status: 'due',
    noAnswerCount: 1,
  });
});

test("the menu's count equals the due list", async ({ clinic }) => {
  for (const offset of [-1, 0, 1]) await createFollowUp(clinic, { due: clinic.getDay(offset) });
  expect(await clinic.desk.list(followUpApi.list, { group: 'due' })).toHaveLength(2);
  expect((await clinic.desk.call(dashboardApi.getCounts)).dueFollowUps).toBe(2);
});

test('Finish closes the chosen follow-up', async ({ clinic }) => {
  const { id, patient } = await createFollowUp(clinic);
  await createClosedVisit(clinic, { patient, completedFollowUpIds: [id] });
  expect(await clinic.desk.list(followUpApi.list)).toMatchObject([{ status: 'done' }]);
});
