import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { hasPermission, isActiveDoctor } from '@loquat/domain/staff/permissions';
import { EMPTY_DRAFT } from '@loquat/domain/visits/draft';
import { describeDisplacedContent, isDraftEmpty } from '@loquat/domain/visits/draftMerge';
import type { visitApi } from '@loquat/domain/visits/visit.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { updateTicketRow } from '../queue/ticket.model';
import { findStaff } from '../staff/staff.model';
import { selectAddenda } from './addendum.model';
import { selectDraftState } from './draft.model';
import { keepAsAddendum } from './draft.service';
import { closeVisit, deleteVisitRow, lockVisit } from './visit.model';

/** Never discards content: a visit with any is closed if its doctor has left, and else refused. */
export async function abandonVisit(
  context: StaffContext,
  { id, language }: ParsedInput<typeof visitApi.abandon>,
) {
  const { doctorId, ticketId, status } = requireFound(await lockVisit(context, id));
  if (doctorId !== context.staff.id && !hasPermission(context.staff, 'administerClinic')) {
    throw new DomainError('NOT_OWN_VISIT');
  }
  if (status === 'closed') throw new DomainError('VISIT_CLOSED');

  const draft = (await selectDraftState(context, id)).draft ?? EMPTY_DRAFT;
  if (isDraftEmpty(draft) && (await selectAddenda(context, [id])).length === 0) {
    await deleteVisitRow(context, id);
    await updateTicketRow(context, ticketId, { status: 'waiting', calledAt: null });
    return null;
  }

  const doctor = requireFound(await findStaff(context, doctorId));
  if (isActiveDoctor(doctor)) throw new DomainError('VISIT_NOT_EMPTY');
  await keepAsAddendum(context, id, describeDisplacedContent(draft, EMPTY_DRAFT, language));
  await closeVisit(context, { id });
  return null;
}
