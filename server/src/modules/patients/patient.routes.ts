import { patientApi } from '@loquat/domain/patients/patient.api';
import { defineRoute } from '../../shared/route';
import { findPatientDetail, selectDeletedPatients } from './patient.model';
import { createPatient, findPatientMatches, updatePatient } from './patient.service';
import { deletePatient, getDeletionImpact, restorePatient } from './patientDeletion.service';
import { mergePatients } from './patientMerge.service';
import { addNote, listNotes } from './patientNote.service';
import { searchPatients } from './patientSearch.model';

export const patientRoutes = [
  defineRoute(patientApi.list, searchPatients),
  defineRoute(patientApi.listDeleted, selectDeletedPatients),
  defineRoute(patientApi.findMatches, findPatientMatches),
  defineRoute(patientApi.get, findPatientDetail),
  defineRoute(patientApi.create, createPatient),
  defineRoute(patientApi.update, updatePatient),
  defineRoute(patientApi.getDeletionImpact, getDeletionImpact),
  defineRoute(patientApi.delete, deletePatient),
  defineRoute(patientApi.restore, restorePatient),
  defineRoute(patientApi.merge, mergePatients),
  defineRoute(patientApi.listNotes, listNotes),
  defineRoute(patientApi.addNote, addNote),
];
