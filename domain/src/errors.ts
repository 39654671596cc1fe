import { appointmentErrors } from './appointments/appointment.errors';
import { authErrors } from './auth/auth.errors';
import { commonErrors } from './common/common.errors';
import type { LocalizedText } from './common/language';
import { followUpErrors } from './follow-ups/followUp.errors';
import { patientErrors } from './patients/patient.errors';
import { pharmacyErrors } from './pharmacy/pharmacy.errors';
import { prescriptionErrors } from './prescriptions/prescription.errors';
import { queueErrors } from './queue/queue.errors';
import { spreadsheetErrors } from './spreadsheets/spreadsheet.errors';
import { staffErrors } from './staff/staff.errors';
import { visitErrors } from './visits/visit.errors';

/** Every error code of the API, with its HTTP status and its text in both languages. */
export const ERRORS = {
  ...commonErrors,
  ...authErrors,
  ...staffErrors,
  ...queueErrors,
  ...visitErrors,
  ...prescriptionErrors,
  ...pharmacyErrors,
  ...patientErrors,
  ...followUpErrors,
  ...appointmentErrors,
  ...spreadsheetErrors,
};

export type ErrorCode = keyof typeof ERRORS;

/** `[details]` for a code whose text needs details, otherwise `[]`. */
export type ErrorArguments<Code extends ErrorCode> = (typeof ERRORS)[Code]['text'] extends (
  details: infer Details,
) => LocalizedText
  ? [details: Details]
  : [];

export function getErrorText(code: ErrorCode, details: unknown): LocalizedText {
  const { text } = ERRORS[code];
  return typeof text === 'function' ? text(details as never) : text;
}
