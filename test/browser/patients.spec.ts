import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { createClosedVisit, createHerb, createOpenWork, createPatient } from '../support/factories';
import { expect, test, typeInItemSearch } from './fixtures';

test('a patient goes from first visit to follow-up, return visit and repeat prescription', async ({
  openApp,
  clinic,
  server,
}) => {
  await createHerb(clinic, '酸枣仁');
  const app = await openApp(clinic.doctor, '/patients');
  await app.tap('Add');
  await app.fillFields({ Name: 'Wang Fang', Phone: '13800138000', 'Birth date': '1975.3.4' });
  await app.choose('radio', 'Female');
  await app.tap('Add patient');
  await app.tap('Add to queue');
  await app.tap('Register');
  await app.tap('Done');
  await app.openSection('Dashboard');
  await app.tap('Call next');
  await app.tap('Start consultation');
  await app.fillFields({ Diagnosis: 'Insomnia' });
  await typeInItemSearch(app, 'szr\n15\n');
  await app.tap('Finish');
  await expect(app.getByName('radio', 'Medicine runs out: 20 Jan')).toBeChecked();
  await app.tap('Add follow-up');
  await expect(app.getText('Follow-up planned for 20 Jan 2027.')).toBeVisible();

  server.clock.advanceDays(7);
  await app.page.reload();
  await app.openSection('Follow-ups');
  await expect(app.getByName('group', 'Wang Fang · Check on progress')).toContainText('Due today');
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Book return visit');
  await app.choose('radio', '11:00');
  await app.tap('Book');

  await app.openSection('Dashboard');
  await app.tap('Mark arrived');
  await app.tap('Call next');
  await app.tap('Start consultation');
  await app.choose('checkbox', 'Close the follow-up of 20 Jan');
  await app.tap('Repeat');
  await app.tap('Finish');
  await expect.poll(() => clinic.desk.list(followUpApi.list)).toMatchObject([{ status: 'done' }]);

  await app.openSection('Patients');
  await app.tap(/^Wang Fang/);
  await app.choose('tab', 'Prescriptions');
  await expect(app.getByName('button', /Insomnia/)).toContainText([
    /^20 Jan 2027.*7 packets/,
    /^13 Jan 2027.*7 packets/,
  ]);
});

test('a likely duplicate is offered first, and can be passed over', async ({ openApp, clinic }) => {
  await createPatient(clinic, { phone: '13800138000' });
  await createPatient(clinic, { name: 'Wang Lei', phone: '13800138000' });
  const app = await openApp(clinic.desk, '/patients');
  await app.tap('Add');
  await app.fillFields({ Name: 'wang fang', Phone: '138 0013 8000' });
  await app.choose('radio', 'Female');
  await expect(app.getText('Relatives on this phone: Wang Lei')).toBeVisible();
  await expect(app.getButton('Use this patient')).toBeVisible();
  await app.tap('Add as a different person');
  await expect(app.getByName('heading', 'wang fang')).toBeVisible();
});

test("an edit shows a colleague's concurrent change, and keeps it", async ({ openApp, clinic }) => {
  const { id } = await createPatient(clinic);
  const app = await openApp(clinic.desk, `/patients?id=${id}`);
  await expect(app.getText('Last visit')).toBeVisible();
  await app.tap('Edit');
  await clinic.doctor.call(patientApi.update, { id, allergies: 'Penicillin' });
  await app.fillFields({ Address: '1 Canal Road' });
  await app.tap('Save');
  await expect(app.getText('Changed by someone else: Allergies → Penicillin')).toBeVisible();
  await app.tap('Save');
  await expect
    .poll(() => clinic.desk.call(patientApi.get, { id }))
    .toMatchObject({ allergies: 'Penicillin', address: '1 Canal Road' });
});

test('deleting says what it cancels, and an admin can restore', async ({ openApp, clinic }) => {
  const patient = await createPatient(clinic);
  await createOpenWork(clinic, patient);
  const app = await openApp(clinic.admin, `/patients?id=${patient.id}`);
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Delete');
  await expect(
    app.getText('1 queue ticket · 1 appointment · 1 follow-up · 1 waiting prescription'),
  ).toBeVisible();
  await app.tap('Delete');
  await expect(app.getText('Add your first patient')).toBeVisible();

  await app.tap('More actions');
  await app.choose('menuitem', 'Deleted patients');
  await app.tap('Restore');
  await expect.poll(() => clinic.desk.list(patientApi.list)).toHaveLength(1);
});

test("a merge shows in the patient's history", async ({ openApp, clinic }) => {
  const { id } = await createPatient(clinic);
  await createPatient(clinic, { name: '王芳', allergies: '磺胺' });
  const app = await openApp(clinic.admin, `/patients?id=${id}`);
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'Merge a duplicate');
  await app.tap(/^王芳/, app.page.getByRole('dialog'));
  await app.tap('Merge');
  await app.tap('Actions for Wang Fang');
  await app.choose('menuitem', 'History');
  await expect(app.getText('Allergies: – → 磺胺')).toBeVisible();
});

test('a doctor corrects a closed visit by addendum', async ({ openApp, clinic }) => {
  const { patientId } = await createClosedVisit(clinic);
  const app = await openApp(clinic.doctor, `/patients?tab=visits&id=${patientId}`);
  await app.tap(/Bronchitis/);
  await app.tap('Add addendum');
  await app.fillFields({ Addendum: 'The X-ray was clear.' });
  await app.tap('Save');
  await expect(app.page.getByRole('main')).toContainText(
    /Addendum · Lin Tao.*The X-ray was clear\./,
  );
});
