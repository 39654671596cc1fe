import { toClinicTime } from '@loquat/domain/clinic/clinicDay';
import { countDaysBetween } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Language } from '@loquat/domain/common/language';
import { GENDER_LABELS } from '@loquat/domain/patients/labels';
import { ITEM_KIND_LABELS, STOCK_MOVE_LABELS } from '@loquat/domain/pharmacy/labels';
import { PATIENT_COLUMNS, STOCK_COLUMNS } from '@loquat/domain/spreadsheets/columns';
import type { exportApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { groupBy, omit, pick } from 'es-toolkit';
import type { StaffContext } from '../../shared/context';
import { createFieldError } from '../../shared/errors';
import { selectAllPatients } from '../patients/patient.model';
import { selectAllBatchesInStock } from '../pharmacy/batch.model';
import { getExpiryForecast } from '../pharmacy/forecast.service';
import { selectCatalog } from '../pharmacy/inventory.model';
import { selectLedger } from '../pharmacy/ledger.model';
import { writeWorkbook } from './writeWorkbook';

const MAX_EXPORTED_MOVEMENTS = 50_000;
const YES_TEXT = { en: 'Yes', zh: '是' };

const EXPIRY_COLUMNS = {
  ...pick(STOCK_COLUMNS, [
    'name',
    'strength',
    'batchNo',
    'expiry',
    'qty',
    'unit',
    'supplier',
    'holdReason',
  ]),
  daysLeft: { label: { en: 'Days left', zh: '剩余天数' }, isNumeric: true },
  unusedQty: { label: { en: 'Likely left over', zh: '预计剩余' }, isNumeric: true },
  costAtRisk: { label: { en: 'Cost at risk', zh: '预计损失' }, isNumeric: true },
};

const MOVEMENT_COLUMNS = {
  day: { label: { en: 'Date', zh: '日期' } },
  time: { label: { en: 'Time', zh: '时间' } },
  type: { label: { en: 'Movement', zh: '出入库类型' } },
  ...pick(STOCK_COLUMNS, ['name', 'strength', 'batchNo', 'qty', 'unit']),
  staffName: { label: { en: 'By', zh: '操作人' } },
  reason: { label: { en: 'Reason', zh: '原因' } },
};

export async function exportInventory(context: StaffContext, { language }: { language: Language }) {
  const batchesByItemId = groupBy(await selectAllBatchesInStock(context), (batch) => batch.itemId);
  const rows = (await selectCatalog(context)).flatMap((item) => {
    const itemRow = { ...item, kind: ITEM_KIND_LABELS[item.kind][language], qty: '0' };
    const batchRows = batchesByItemId[item.id]?.map((batch) => ({
      ...itemRow,
      ...batch,
      qty: batch.qtyOnHand,
    }));
    return batchRows ?? [itemRow];
  });
  return writeWorkbook(STOCK_COLUMNS, rows, language);
}

export async function exportExpiry(context: StaffContext, { language }: { language: Language }) {
  const rows = (await getExpiryForecast(context)).items.map((batch) => ({
    ...batch,
    ...batch.item,
    qty: batch.qtyOnHand,
    daysLeft: countDaysBetween(context.today, batch.expiry),
  }));
  return writeWorkbook(EXPIRY_COLUMNS, rows, language);
}

export async function exportMovements(
  context: StaffContext,
  { language, ...filters }: ParsedInput<typeof exportApi.movements>,
) {
  const page = await selectLedger(context, {
    ...filters,
    limit: MAX_EXPORTED_MOVEMENTS,
    cursor: 0,
  });
  if (page.nextCursor) {
    throw createFieldError('from', {
      en: 'Over 50,000 movements: choose a shorter period.',
      zh: '记录超过 50,000 条，请缩短时间范围。',
    });
  }
  const rows = page.items.map((move) => ({
    ...move,
    ...move.item,
    ...toClinicTime(move.at, context.clinic.timeZone),
    type: STOCK_MOVE_LABELS[move.type][language],
  }));
  return writeWorkbook(MOVEMENT_COLUMNS, rows, language);
}

export async function exportPatients(context: StaffContext, { language }: { language: Language }) {
  const rows = (await selectAllPatients(context)).map((patient) => ({
    ...patient,
    gender: GENDER_LABELS[patient.gender][language],
    birthDateEstimated: patient.birthDateEstimated ? YES_TEXT[language] : '',
  }));
  return writeWorkbook(omit(PATIENT_COLUMNS, ['ageYears']), rows, language);
}
