import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Ticket, ticketApi } from '@loquat/domain/queue/ticket.api';
import { incrementCounter } from '../../db/counters';
import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { lockPatientForShare } from '../patients/patient.model';
import { getActiveDoctor } from '../staff/staff.service';
import {
  findTicket,
  insertTicket,
  LAST_POSITION,
  lockNextWaitingTicket,
  lockTicket,
  selectBoardTickets,
  updateTicketRow,
} from './ticket.model';

async function getTicket(context: ClinicContext, id: string): Promise<Ticket> {
  return requireFound(await findTicket(context, id));
}

/** Locks a ticket and checks that it is waiting or called. */
export async function lockQueuedTicket(context: ClinicContext, id: string) {
  const ticket = requireFound(await lockTicket(context, id));
  if (ticket.status !== 'waiting' && ticket.status !== 'called') {
    throw new DomainError('TICKET_STATUS_CONFLICT');
  }
  return ticket;
}

export async function listTickets(context: ClinicContext) {
  return { items: await selectBoardTickets(context) };
}

export async function createTicket(
  context: ClinicContext,
  input: ParsedInput<typeof ticketApi.create> & { appointmentId?: string },
): Promise<Ticket> {
  requireFound(await lockPatientForShare(context, input.patientId));
  await getActiveDoctor(context, input.doctorId);
  const number = await incrementCounter(context, `tickets:${context.today}`);
  const { id } = await insertTicket(context, { ...input, number });
  return getTicket(context, id);
}

export async function callNextTicket(
  context: ClinicContext,
  { doctorId }: { doctorId: string },
): Promise<Ticket> {
  await getActiveDoctor(context, doctorId);
  const ticket = await lockNextWaitingTicket(context, doctorId);
  if (!ticket) throw new DomainError('NO_ONE_WAITING');
  return callTicket(context, ticket);
}

async function updateQueuedTicket(
  context: ClinicContext,
  id: string,
  changes: Parameters<typeof updateTicketRow>[2],
): Promise<Ticket> {
  await lockQueuedTicket(context, id);
  await updateTicketRow(context, id, changes);
  return getTicket(context, id);
}

export function callTicket(context: ClinicContext, { id }: { id: string }) {
  return updateQueuedTicket(context, id, { status: 'called', calledAt: context.now });
}

export function skipTicket(context: ClinicContext, { id }: { id: string }) {
  const changes = { status: 'waiting', calledAt: null, position: LAST_POSITION } as const;
  return updateQueuedTicket(context, id, changes);
}

export function markTicketLeft(context: ClinicContext, { id }: { id: string }) {
  return updateQueuedTicket(context, id, { status: 'skipped' });
}

export async function moveTicket(
  context: ClinicContext,
  { id, doctorId }: ParsedInput<typeof ticketApi.move>,
) {
  await getActiveDoctor(context, doctorId);
  return updateQueuedTicket(context, id, { doctorId, status: 'waiting', calledAt: null });
}
