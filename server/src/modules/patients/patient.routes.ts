import { patientApi } from '@loquat/domain/patients/patient.api';
import { defineRoute } from '../../shared/route';
import { searchPatients } from './patient.model';
import { createPatient, getPatient } from './patient.service';

export const patientRoutes = [
  defineRoute(patientApi.list, searchPatients),
  defineRoute(patientApi.get, getPatient),
  defineRoute(patientApi.create, createPatient),
];
