import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { mergeDemands, type Allocation } from '@loquat/domain/pharmacy/allocation';
import type {
  prescriptionApi,
  PrescriptionDetail,
} from '@loquat/domain/prescriptions/prescription.api';
import type { Prescription } from '@loquat/domain/prescriptions/prescription.schema';
import { findShortages } from '@loquat/domain/prescriptions/warnings';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { planAllocations } from '../pharmacy/allocation.service';
import { selectUsableQuantities } from '../pharmacy/inventory.model';
import { selectDispensedPicks } from '../pharmacy/stockMove.model';
import { selectVisitTotal } from '../visits/visitTotal.model';
import { findPrescription, selectPrescriptions } from './prescription.model';

export async function listPrescriptions(
  context: ClinicContext,
  input: ParsedInput<typeof prescriptionApi.list>,
) {
  const page = await selectPrescriptions(context, input);
  const pendingLines = page.items.flatMap((row) => (row.status === 'pending' ? row.lines : []));
  const itemIds = new Set(pendingLines.map((line) => line.itemId));
  const stockByItemId = await selectUsableQuantities(context, [...itemIds]);
  const items = page.items.map((row) => ({
    ...row,
    short: row.status === 'pending' && findShortages(row.lines, stockByItemId).size > 0,
  }));
  return { ...page, items };
}

async function getAllocations(
  context: ClinicContext,
  { id, status, lines }: Prescription,
): Promise<Allocation[]> {
  if (status === 'pending') return planAllocations(context, lines);
  const picks = await selectDispensedPicks(context, id);
  return mergeDemands(lines).map((demand) => ({
    ...demand,
    picks: picks.filter((pick) => pick.itemId === demand.itemId),
    unusableBatches: [],
    shortage: '0',
  }));
}

export async function getPrescriptionDetail(
  context: ClinicContext,
  { id }: { id: string },
): Promise<PrescriptionDetail> {
  const prescription = requireFound(await findPrescription(context, id));
  const { timeZone } = context.clinic;
  return {
    ...prescription,
    allocations: await getAllocations(context, prescription),
    writtenOn: getClinicDay(prescription.createdAt, timeZone),
    dispensedOn: prescription.dispensedAt && getClinicDay(prescription.dispensedAt, timeZone),
    visitTotal: await selectVisitTotal(context, prescription.visitId),
  };
}
