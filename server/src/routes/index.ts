import { appointmentRoutes } from '../modules/appointments/appointment.routes';
import { authRoutes } from '../modules/auth/auth.routes';
import { channelRoutes } from '../modules/channel/channel.routes';
import { clinicRoutes } from '../modules/clinic/clinic.routes';
import { dashboardRoutes } from '../modules/dashboard/dashboard.routes';
import { followUpRoutes } from '../modules/follow-ups/followUp.routes';
import { historyRoutes } from '../modules/history/history.routes';
import { articleRoutes } from '../modules/learning/article.routes';
import { patientRoutes } from '../modules/patients/patient.routes';
import { pharmacyRoutes } from '../modules/pharmacy/pharmacy.routes';
import { prescriptionRoutes } from '../modules/prescriptions/prescription.routes';
import { queueRoutes } from '../modules/queue/queue.routes';
import { reportRoutes } from '../modules/reports/report.routes';
import { spreadsheetRoutes } from '../modules/spreadsheets/spreadsheet.routes';
import { staffRoutes } from '../modules/staff/staff.routes';
import { storefrontRoutes } from '../modules/storefront/storefront.routes';
import { templateRoutes } from '../modules/templates/template.routes';
import { visitRoutes } from '../modules/visits/visit.routes';
import type { Route } from '../shared/route';

/**
 * Matched in order, so the busiest areas come first. List a literal path before a parameterized
 * one that also matches it.
 */
export const ROUTES: Route[] = [
  ...queueRoutes,
  ...dashboardRoutes,
  ...visitRoutes,
  ...prescriptionRoutes,
  ...appointmentRoutes,
  ...authRoutes,
  ...channelRoutes,
  ...clinicRoutes,
  ...followUpRoutes,
  ...historyRoutes,
  ...articleRoutes,
  ...patientRoutes,
  ...pharmacyRoutes,
  ...reportRoutes,
  ...spreadsheetRoutes,
  ...staffRoutes,
  ...storefrontRoutes,
  ...templateRoutes,
];
