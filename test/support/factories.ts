import { patientApi } from '@loquat/domain/patients/patient.api';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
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
