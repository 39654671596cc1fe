import { DomainError } from '../shared/errors';

/** Constraints that enforce a clinic rule, so that a violation is an expected refusal. */
const CONSTRAINT_ERRORS: Record<string, () => DomainError> = {
  appointments_no_overlap: () => new DomainError('SLOT_TAKEN'),
  staff_one_clinic_per_user: () => new DomainError('ALREADY_IN_CLINIC'),
  staff_unique_phone: () => new DomainError('PHONE_ALREADY_INVITED'),
  tickets_one_active_per_patient: () => new DomainError('ALREADY_QUEUED'),
};

/** Socket errors, and the SQLSTATE classes for connection, resources and shutdown. */
const UNAVAILABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
/** pg reports these without a code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function translateDatabaseError(error: Error): DomainError | undefined {
  const { code = '', constraint = '' } = error as { code?: string; constraint?: string };
  if (UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(error.message)) {
    return new DomainError('DATABASE_UNAVAILABLE');
  }
  return CONSTRAINT_ERRORS[constraint]?.();
}
