import type { DisplayLane } from '@loquat/domain/queue/display.api';
import { maskName } from '@loquat/domain/queue/maskName';
import type { Ticket, TicketStatus } from '@loquat/domain/queue/ticket.api';
import type { Staff } from '@loquat/domain/staff/staff.api';
import { orderBy } from 'es-toolkit';
import { createClinicContext, type ClinicContext, type PublicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { createLink } from '../../shared/links';
import { issueClinicKey } from '../clinic/clinic.service';
import { findClinicByKey, selectClinicKey } from '../clinic/clinicKey.model';
import { selectStaff } from '../staff/staff.model';
import { selectBoardTickets } from './ticket.model';

export async function getDisplayLink(context: PublicContext & ClinicContext) {
  const key = await selectClinicKey(context, 'display');
  const webAppUrl = context.dependencies.settings.WEB_APP_URL ?? context.publicUrl;
  return { key, ...(await createLink(`/display/${key}`, webAppUrl)) };
}

export async function replaceDisplayKey(context: PublicContext & ClinicContext) {
  await issueClinicKey(context, 'display');
  return getDisplayLink(context);
}

function buildLane(doctor: Staff, tickets: Ticket[]): DisplayLane {
  const listTickets = (status: TicketStatus) =>
    tickets
      .filter((ticket) => ticket.doctorId === doctor.id && ticket.status === status)
      .map(({ number, calledAt, patient }) => ({
        number,
        calledAt,
        maskedName: maskName(patient.name),
      }));
  return {
    doctorId: doctor.id,
    doctorName: doctor.name,
    called: orderBy(listTickets('called'), ['calledAt'], ['desc']),
    inConsultation: listTickets('in_consult'),
    waiting: listTickets('waiting'),
  };
}

export async function getDisplayBoard(publicContext: PublicContext, { key }: { key: string }) {
  const clinic = requireFound(await findClinicByKey(publicContext, 'display', key));
  const context = createClinicContext(publicContext, clinic);
  const tickets = (await selectBoardTickets(context)).filter(({ date }) => date === context.today);
  const lanes = (await selectStaff(context))
    .filter((staff) => tickets.some((ticket) => ticket.doctorId === staff.id))
    .map((doctor) => buildLane(doctor, tickets));
  return { clinicName: clinic.name, lanes };
}
