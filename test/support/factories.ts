import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { toClinicInstant } from '@loquat/domain/clinic/clinicDay';
import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { storefrontApi } from '@loquat/domain/storefront/storefront.api';
import { visitApi } from '@loquat/domain/visits/visit.api';

export function createPatient(clinic, fields = {}) {
  return clinic.desk.call(patientApi.create, { name: 'Wang Fang', gender: 'female', ...fields });
}

export async function receiveBatch(clinic, item, fields = {}) {
  const line = { batchNo: 'B1', expiry: clinic.getDay(400), qty: '100', unitCost: '0.5' };
  const [batch] = await clinic.pharmacist.list(batchApi.receive, {
    supplier: 'Jiuzhou Pharma',
    acceptExpired: true,
    lines: [{ ...line, itemId: item.id, ...fields }],
  });
  return batch;
}

/** `stock` adds one unexpired batch of that quantity. */
export async function createItem(clinic, { stock, ...fields } = {}) {
  const defaults = { name: 'Amoxicillin', kind: 'medicine', unit: 'capsule', price: '1' };
  const item = await clinic.pharmacist.call(itemApi.create, { ...defaults, ...fields });
  if (stock) await receiveBatch(clinic, item, { qty: stock });
  return item;
}

export function createHerb(clinic, name, fields = {}) {
  return createItem(clinic, {
    name,
    kind: 'herb',
    unit: 'g',
    price: '0.1',
    stock: 1000,
    ...fields,
  });
}

export async function getQtyOnHand(clinic, item) {
  return (await clinic.pharmacist.call(itemApi.get, { id: item.id })).qtyOnHand;
}

export async function createTicket(clinic, { patient, doctor = clinic.doctor } = {}) {
  const { id: patientId } = patient ?? (await createPatient(clinic));
  return clinic.desk.call(ticketApi.create, { patientId, doctorId: doctor.id });
}

export async function startVisit(clinic, { patient, doctor = clinic.doctor } = {}) {
  const ticket = await createTicket(clinic, { patient, doctor });
  return doctor.call(visitApi.start, { ticketId: ticket.id });
}

export async function createClosedVisit(
  clinic,
  { patient, doctor = clinic.doctor, ...record } = {},
) {
  const { id } = await startVisit(clinic, { patient, doctor });
  return doctor.call(visitApi.finish, {
    id,
    complaint: 'Cough',
    diagnosis: 'Bronchitis',
    ...record,
  });
}

export function buildLine(item, dose, fields = {}) {
  return { itemId: item.id, unit: item.unit, dose, ...fields };
}

export async function createPrescription(clinic, lines, { patient, doctor, ...fields } = {}) {
  const prescriptions = [{ type: 'western', lines, ...fields }];
  return (await createClosedVisit(clinic, { patient, doctor, prescriptions })).prescriptions[0];
}

export async function createDispensedPrescription(clinic, lines, options = {}) {
  const { id } = await createPrescription(clinic, lines, options);
  return clinic.pharmacist.call(prescriptionApi.dispense, { id });
}

export function buildDraft(texts) {
  return { texts, vitals: {}, prescriptions: [], charges: [], completedFollowUpIds: [] };
}

export function createService(clinic, fields = {}) {
  return clinic.admin.call(storefrontApi.createService, {
    title: 'Consultation',
    price: 30,
    published: true,
    ...fields,
  });
}

export async function createFollowUp(clinic, { patient, ...fields } = {}) {
  const { id: patientId } = patient ?? (await createPatient(clinic));
  return clinic.desk.call(followUpApi.create, {
    patientId,
    due: clinic.getDay(),
    note: 'Check on the cough',
    ...fields,
  });
}

/** A 30-minute slot with the clinic's doctor. */
export function buildSlot(clinic, { dayOffset = 1, time = '09:00' } = {}) {
  const start = toClinicInstant(clinic.getDay(dayOffset), time, clinic.timeZone);
  const end = new Date(start.getTime() + 30 * 60_000);
  return { doctorId: clinic.doctor.id, start: start.toISOString(), end: end.toISOString() };
}

export async function createAppointment(clinic, { patient, ...slotOptions } = {}) {
  const { id: patientId } = patient ?? (await createPatient(clinic));
  return clinic.desk.call(appointmentApi.create, { patientId, ...buildSlot(clinic, slotOptions) });
}

/** Gives the patient a pending prescription, a waiting ticket, a booking and a follow-up. */
export async function createOpenWork(clinic, patient) {
  return {
    prescription: await createPrescription(clinic, [buildLine(await createItem(clinic), 1)], {
      patient,
    }),
    ticket: await createTicket(clinic, { patient }),
    appointment: await createAppointment(clinic, { patient }),
    followUp: await createFollowUp(clinic, { patient }),
  };
}
