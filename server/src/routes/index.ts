import { authRoutes } from '../modules/auth/auth.routes';
import { clinicRoutes } from '../modules/clinic/clinic.routes';
import { dashboardRoutes } from '../modules/dashboard/dashboard.routes';
import { patientRoutes } from '../modules/patients/patient.routes';
import { pharmacyRoutes } from '../modules/pharmacy/pharmacy.routes';
import { prescriptionRoutes } from '../modules/prescriptions/prescription.routes';
import { queueRoutes } from '../modules/queue/queue.routes';
import { staffRoutes } from '../modules/staff/staff.routes';
import { visitRoutes } from '../modules/visits/visit.routes';
import type { Route } from '../shared/route';

/** Matched in order: list a literal path before a parameterized one that also matches it. */
export const ROUTES: Route[] = [
  ...authRoutes,
  ...clinicRoutes,
  ...dashboardRoutes,
  ...patientRoutes,
  ...pharmacyRoutes,
  ...prescriptionRoutes,
  ...queueRoutes,
  ...staffRoutes,
  ...visitRoutes,
];
