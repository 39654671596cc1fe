import { patientApi } from '@loquat/domain/patients/patient.api';
import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { exportApi, importApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import {
  createHerb,
  createItem,
  createPatient,
  receiveBatch,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { createTestClinic } from '@loquat/test/support/testClinic';
import { omit } from 'es-toolkit';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

const HEADINGS = '药品名称,单位,批号,有效期至,数量,单价(元)';
const CLEAN_CSV = `${HEADINGS}\n阿莫西林,粒,0012,2027-05-31,1200,0.5\n`;
const EXPECTED_ROW = {
  name: '阿莫西林',
  batchNo: '0012',
  expiry: '2027-05-31',
  qty: '1200',
  unitCost: '0.5',
  problems: [],
};

const previewStock = (clinic, content) =>
  clinic.pharmacist.call(importApi.previewStock, { file: Buffer.from(content) });

test.for([
  ['a quantity in scientific notation', CLEAN_CSV.replace('1200', '1.2E+03')],
  ['a ruled line', `${CLEAN_CSV}=======`],
  ['GBK', iconv.encode(CLEAN_CSV, 'gbk')],
  ['a UTF-8 BOM and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['UTF-16 with tabs', iconv.encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16')],
  [
    'semicolons and decimal commas',
    CLEAN_CSV.replaceAll(',', ';').replace('0.5', '0,5').replace('1200', '1.200'),
  ],
  [
    'title, blank and total rows',
    `九州医药 送货单\n\n${CLEAN_CSV},,,,,\n合计,,,,1200,\n制单人：李明`,
  ],
  [
    'English headings in any case',
    'ITEM,unit,Batch No.,Expiry Date,QTY,Cost\n阿莫西林,粒,0012,2027.05,"1,200",¥0.50',
  ],
  [
    'a production date and an amount',
    `生产日期,金额,${HEADINGS}\n2025-06-01,600,阿莫西林,粒,0012,2027年05月,1200,0.5`,
  ],
])('a file with %s reads like a clean one', async ([, content], { clinic }) => {
  expect((await previewStock(clinic, content)).rows).toMatchObject([EXPECTED_ROW]);
});

test("a workbook's date and number cells read like text", async ({ clinic }) => {
  const expiry = { value: new Date('2027-05-31'), format: 'yyyy/m/d' };
  const file = await writeExcelFile([
    HEADINGS.split(','),
    ['阿莫西林', '粒', '0012', expiry, 1200, 0.5],
  ]).toBuffer();
  expect((await previewStock(clinic, file)).rows).toMatchObject([EXPECTED_ROW]);
});

test('a batch number keeps the zeros that its cell format shows', async ({ clinic }) => {
  const withPadding = (value) => ({ value, format: '0000' });
  const file = await writeExcelFile([
    HEADINGS.split(','),
    ['阿莫西林', '粒', withPadding(12), '2027-05-31', withPadding(1200), withPadding(0.5)],
  ]).toBuffer();
  expect((await previewStock(clinic, file)).rows).toMatchObject([EXPECTED_ROW]);
});

test('the heading 失效期 ends a month earlier', async ({ clinic }) => {
  const csv = CLEAN_CSV.replace('有效期至', '失效期').replace('2027-05-31', '2027-05');
  expect((await previewStock(clinic, csv)).rows).toMatchObject([{ expiry: '2027-04-30' }]);
});

test('a herb delivered in kilograms is stored in grams', async ({ clinic }) => {
  const { rows } = await previewStock(clinic, `${HEADINGS}\n黄芪,kg,A1,2028-01,2.5,60`);
  expect(rows).toMatchObject([{ kind: 'herb', unit: 'g', qty: '2500', unitCost: '0.06' }]);
});

test.for([
  ['expiry', '2027-05-31', '9/10/2027'],
  ['expiry', '2027-05-31', ''],
  ['unit', '粒', '箱'],
])(
  'asks about the column %s when "%s" becomes "%s"',
  async ([column, original, replacement], { clinic }) => {
    await createItem(clinic, { name: '阿莫西林', unit: '粒', packName: '盒', packSize: 24 });
    const { rows } = await previewStock(clinic, CLEAN_CSV.replace(original, replacement));
    expect(rows).toMatchObject([{ rowNumber: 2, problems: [{ column }] }]);
  },
);

test('an import with one bad row writes nothing', async ({ clinic }) => {
  const preview = await previewStock(clinic, `${CLEAN_CSV}布洛芬,粒,B1,soon,1,1`);
  expect((await clinic.pharmacist.send(importApi.importStock, preview)).body.message).toContain(
    'Row 3',
  );
  expect(await clinic.pharmacist.list(itemApi.list)).toEqual([]);
});

test('a file that was imported before is pointed out', async ({ clinic }) => {
  await clinic.pharmacist.call(importApi.importStock, await previewStock(clinic, CLEAN_CSV));
  expect((await previewStock(clinic, iconv.encode(CLEAN_CSV, 'gbk'))).importedAt).toMatch(
    /^2027-01-13/,
  );
});

test.for([
  ['over 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1), 'SPREADSHEET_TOO_LARGE'],
  [
    'over 50 MB unpacked',
    () => zipSync({ 'a.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
    'SPREADSHEET_TOO_LARGE',
  ],
  [
    'over 20,000 rows',
    () => `${HEADINGS}\n${'a,b,c,2027-05,1,1\n'.repeat(20_001)}`,
    'SPREADSHEET_TOO_LARGE',
  ],
  [
    'in the old .xls format',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'SPREADSHEET_LEGACY_FORMAT',
  ],
  ['with a truncated archive', () => Buffer.from('504b03040000', 'hex'), 'SPREADSHEET_UNREADABLE'],
  ['without headings', () => 'a,b\n1,2', 'SPREADSHEET_HEADING_MISSING'],
  ['with an unclosed quote', () => `${HEADINGS}\n"a,b`, 'SPREADSHEET_UNCLOSED_QUOTE'],
])('a file %s is refused with its cause', async ([, createContent, code], { clinic }) => {
  const response = await clinic.pharmacist.send(importApi.previewStock, {
    file: Buffer.from(createContent()),
  });
  expect(response.body.code).toBe(code);
});

async function listWithoutIds(clinic, endpoint) {
  const rows = await clinic.admin.list(endpoint);
  return rows.map((row) => omit(row, ['id', 'clinicId', 'itemId', 'createdAt', 'receivedAt']));
}

test.for(['en', 'zh'])(
  'stock exported in %s imports unchanged into a new clinic',
  async (language, { clinic, server }) => {
    const item = await createItem(clinic, {
      name: '=1+1',
      strength: '0.25 g',
      maker: '华北',
      packName: 'box',
      packSize: 24,
      maxDose: 4,
    });
    const { id } = await receiveBatch(clinic, item, { batchNo: '007', expiry: clinic.getDay(-3) });
    await clinic.admin.call(batchApi.update, { id, held: true, reason: 'Recall' });
    await createHerb(clinic, '甘草', { price: '0.0425', herbGroup: null });
    await createItem(clinic, { name: 'Gauze', kind: 'supply' });

    const newClinic = await createTestClinic(server);
    const preview = await previewStock(
      newClinic,
      await clinic.admin.call(exportApi.inventory, { language }),
    );
    await newClinic.admin.call(importApi.importStock, { ...preview, acceptExpired: true });
    expect(await listWithoutIds(newClinic, itemApi.list)).toEqual(
      await listWithoutIds(clinic, itemApi.list),
    );
    expect(await listWithoutIds(newClinic, batchApi.list)).toEqual(
      await listWithoutIds(clinic, batchApi.list),
    );
  },
);

test('exported patients import unchanged into a new clinic', async ({ clinic, server }) => {
  await createPatient(clinic, {
    name: '=HYPERLINK("x")',
    phone: '13800138000',
    birthDate: '1975-03-04',
    allergies: '青霉素',
    insuranceNumber: '0042',
  });
  await createPatient(clinic, {
    name: '李明',
    gender: 'unknown',
    ageYears: 70,
    address: '文三路 1 号',
  });

  const newClinic = await createTestClinic(server);
  const file = await clinic.admin.call(exportApi.patients);
  await newClinic.admin.call(
    importApi.importPatients,
    await newClinic.admin.call(importApi.previewPatients, { file }),
  );
  expect(await listWithoutIds(newClinic, patientApi.list)).toEqual(
    await listWithoutIds(clinic, patientApi.list),
  );
});

test('a name wrapped inside its cell is read as one line', async ({ clinic }) => {
  const { rows } = await previewStock(clinic, CLEAN_CSV.replace('阿莫西林', '"Vitamin\nC"'));
  expect(rows[0].name).toBe('Vitamin C');
});

test('a phone exported as a float keeps its digits', async ({ clinic }) => {
  const file = Buffer.from('Name,Phone\nWang Fang,13800138000.0');
  const { rows } = await clinic.admin.call(importApi.previewPatients, { file });
  expect(rows[0].phone).toBe('+8613800138000');
});
