import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { mergeDemands, type Allocation } from '@loquat/domain/pharmacy/allocation';
import type {
  prescriptionApi,
  PrescriptionDetail,
} from '@loquat/domain/prescriptions/prescription.api';
import type { Prescription } from '@loquat/domain/prescriptions/prescription.schema';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { planAllocations } from '../pharmacy/allocation.service';
import { selectDispensedPicks } from '../pharmacy/stockMove.model';
import { selectVisitTotal } from '../visits/visitTotal.model';
import {
  findPrescription,
  selectDispenseQueue,
  selectShortPrescriptions,
} from './prescription.model';

export async function listDispenseQueue(
  context: ClinicContext,
  input: ParsedInput<typeof prescriptionApi.listQueue>,
) {
  const [shortRows, { items, nextCursor }] = await Promise.all([
    input.status === 'pending' ? selectShortPrescriptions(context) : [],
    selectDispenseQueue(context, input),
  ]);
  const shortIds = new Set(shortRows.map(({ id }) => id));
  return { items: items.map((row) => ({ short: shortIds.has(row.id), ...row })), nextCursor };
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
