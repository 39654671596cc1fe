import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { defineRoute } from '../../shared/route';
import { fillPrescription, getPrescriptionDetail } from './dispensing.service';
import { selectPrescriptions } from './prescription.model';

export const prescriptionRoutes = [
  defineRoute(prescriptionApi.list, selectPrescriptions),
  defineRoute(prescriptionApi.get, getPrescriptionDetail),
  defineRoute(prescriptionApi.dispense, fillPrescription),
];
