import type { AppointmentTables } from '../modules/appointments/appointment.tables';
import type { AuthTables } from '../modules/auth/auth.tables';
import type { ClinicTables } from '../modules/clinic/clinic.tables';
import type { FollowUpTables } from '../modules/follow-ups/followUp.tables';
import type { HistoryTables } from '../modules/history/history.tables';
import type { ArticleTables } from '../modules/learning/article.tables';
import type { PatientTables } from '../modules/patients/patient.tables';
import type { PharmacyTables } from '../modules/pharmacy/pharmacy.tables';
import type { PrescriptionTables } from '../modules/prescriptions/prescription.tables';
import type { QueueTables } from '../modules/queue/queue.tables';
import type { SpreadsheetTables } from '../modules/spreadsheets/spreadsheet.tables';
import type { StaffTables } from '../modules/staff/staff.tables';
import type { StorefrontTables } from '../modules/storefront/storefront.tables';
import type { TemplateTables } from '../modules/templates/template.tables';
import type { VisitTables } from '../modules/visits/visit.tables';
import type { Instant } from './columns';

export interface Tables
  extends
    AppointmentTables,
    AuthTables,
    ClinicTables,
    FollowUpTables,
    HistoryTables,
    ArticleTables,
    PatientTables,
    PharmacyTables,
    PrescriptionTables,
    QueueTables,
    SpreadsheetTables,
    StaffTables,
    StorefrontTables,
    TemplateTables,
    VisitTables {
  counters: { clinicId: string; name: string; value: number };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    responseJson: string | null;
    createdAt: Instant;
  };
  rateLimitEvents: { key: string; createdAt: Instant };
}
