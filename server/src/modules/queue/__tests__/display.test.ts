import { displayApi } from '@loquat/domain/queue/display.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { createApiCaller } from '@loquat/test/support/apiCaller';
import { createPatient, createTicket } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

test('the display shows a number and a masked name, and nothing else of a patient', async ({
  clinic,
  anonymous,
}) => {
  await createTicket(clinic, {
    patient: await createPatient(clinic, { name: '王小芳', phone: '13800138000' }),
  });
  const { key } = await clinic.desk.call(displayApi.getLink);
  const { lanes } = await anonymous.call(displayApi.getBoard, { key });
  expect(lanes[0].waiting).toEqual([{ number: 1, maskedName: '王*芳', calledAt: null }]);
});

test('a display key is not a session token', async ({ clinic, server }) => {
  const { key } = await clinic.desk.call(displayApi.getLink);
  expect((await createApiCaller(server.url, key).send(ticketApi.list)).status).toBe(401);
});

test('a replaced display key stops working', async ({ clinic, anonymous }) => {
  const { key } = await clinic.desk.call(displayApi.getLink);
  await clinic.admin.call(displayApi.replaceKey);
  expect((await anonymous.send(displayApi.getBoard, { key })).status).toBe(404);
});
