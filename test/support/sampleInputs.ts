import { randomUUID } from 'node:crypto';
import { articleApi } from '@loquat/domain/learning/article.api';
import { formulaApi } from '@loquat/domain/prescriptions/formula.api';
import { GENERAL_TEMPLATE_FIELDS } from '@loquat/domain/templates/builtInTemplates';
import { templateApi } from '@loquat/domain/templates/template.api';
import { z } from 'zod';
import {
  buildDraft,
  buildLine,
  buildSlot,
  createItem,
  createOpenWork,
  createPatient,
  createService,
  receiveBatch,
  startVisit,
} from './factories';
import { generatePhone } from './testClinic';

/** Creates one record of every kind. Each text that can hold `marker` does. */
export async function createSampleRecords(clinic, marker) {
  const patient = await createPatient(clinic, { name: marker });
  const item = await createItem(clinic, { name: marker });
  const prescription = { type: 'western', lines: [buildLine(item, 1)] };
  return {
    ...(await createOpenWork(clinic, patient)),
    patient,
    item,
    duplicate: await createPatient(clinic, { name: marker }),
    doctor: clinic.doctor,
    staff: await clinic.addStaff('desk', marker),
    batch: await receiveBatch(clinic, item, { batchNo: marker }),
    visit: await startVisit(clinic),
    service: await createService(clinic, { title: marker }),
    formula: await clinic.doctor.call(formulaApi.create, { name: marker, prescription }),
    template: await clinic.admin.call(templateApi.create, {
      name: marker,
      province: '',
      fields: GENERAL_TEMPLATE_FIELDS,
    }),
    article: await clinic.admin.call(articleApi.create, {
      section: 'other',
      title: marker,
      body: marker,
    }),
  };
}

/** The kind of record that `:id` names, by the first segment of the path. */
const PATH_RECORDS = {
  patients: 'patient',
  items: 'item',
  batches: 'batch',
  tickets: 'ticket',
  visits: 'visit',
  prescriptions: 'prescription',
  appointments: 'appointment',
  'follow-ups': 'followUp',
  staff: 'staff',
  formulas: 'formula',
  templates: 'template',
  articles: 'article',
  'storefront-services': 'service',
};

function buildFieldValues(clinic, records) {
  const { item, batch } = records;
  const lines = [{ ...buildLine(item, 1), batchNo: 'B', expiry: '2030-01', qty: 1, unitCost: 1 }];
  const prescription = { type: 'western', lines };
  const count = { batchId: batch.id, expected: 100, counted: 90 };
  const today = clinic.getDay();
  const idFields = ['patient', 'item', 'duplicate', 'doctor', 'ticket', 'visit'].map((kind) => [
    `${kind}Id`,
    records[kind].id,
  ]);
  const textFields =
    'name ownerName province city unit supplier reason text note title body complaint diagnosis key code channelOpenId'
      .split(' ')
      .map((field) => [field, 'Sample']);
  return {
    ...buildSlot(clinic, { time: '15:00' }),
    ...Object.fromEntries([...idFields, ...textFields]),
    ...count,
    ...prescription,
    prescription,
    prescriptions: [prescription],
    counts: [count],
    charges: [{ serviceId: records.service.id, qty: 1 }],
    completedFollowUpIds: [records.followUp.id],
    clinicId: clinic.id,
    from: today,
    to: today,
    day: today,
    due: today,
    phone: generatePhone(),
    timeZone: 'UTC',
    role: 'desk',
    gender: 'male',
    kind: 'herb',
    section: 'other',
    purpose: 'webhook',
    price: 1,
    qty: 1,
    published: true,
    rows: [{ rowNumber: 1, cells: { name: 'Sample', unit: 'g', qty: '0' } }],
    file: Buffer.from('Name\nSample'),
    draft: buildDraft({}),
  };
}

/** Values for the fields whose name means something else on these routes. */
const ROUTE_OVERRIDES = {
  'post /stock-moves': { type: 'use' },
  'get /stock-moves': { type: undefined },
  'get /exports/movements': { type: undefined },
  'post /templates': { fields: GENERAL_TEMPLATE_FIELDS },
  'put /templates/:id': { fields: GENERAL_TEMPLATE_FIELDS },
  'put /visits/:id/draft': { version: { editorId: randomUUID(), sequence: 1, baseRevision: 0 } },
};

export function describeEndpoint({ method, path }) {
  return `${method} ${path}`;
}

function listInputFields(endpoint) {
  return Object.keys(endpoint.input.shape);
}

/** Throws if the input is not valid, so that a new route cannot go untested. */
export function buildSampleInput(endpoint, clinic, records) {
  const id = records[PATH_RECORDS[endpoint.path.split('/')[1]]]?.id;
  const values = {
    ...buildFieldValues(clinic, records),
    id,
    ...ROUTE_OVERRIDES[describeEndpoint(endpoint)],
  };
  const input = Object.fromEntries(
    listInputFields(endpoint).map((field) => [field, values[field]]),
  );
  const { error } = endpoint.input.safeParse(input);
  if (error)
    throw new Error(`No sample input for ${describeEndpoint(endpoint)}: ${z.prettifyError(error)}`);
  return input;
}
