import { formulaApi } from '@loquat/domain/prescriptions/formula.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { defineRoute } from '../../shared/route';
import { fillPrescription, undoDispense } from './dispensing.service';
import { deleteFormula } from './formula.model';
import { createFormula, listFormulas } from './formula.service';
import { selectPrescriptions } from './prescription.model';
import { getPrescriptionDetail, listDispenseQueue } from './prescription.service';
import { renderPrescription } from './prescriptionSheet.service';
import {
  cancelWaitingPrescription,
  dismissSentBack,
  listSentBack,
  reissuePrescription,
} from './reissue.service';

export const prescriptionRoutes = [
  defineRoute(prescriptionApi.list, selectPrescriptions),
  defineRoute(prescriptionApi.listQueue, listDispenseQueue),
  defineRoute(prescriptionApi.listSentBack, listSentBack),
  defineRoute(prescriptionApi.get, getPrescriptionDetail),
  defineRoute(prescriptionApi.reissue, reissuePrescription),
  defineRoute(prescriptionApi.dispense, fillPrescription),
  defineRoute(prescriptionApi.undoDispense, undoDispense),
  defineRoute(prescriptionApi.cancel, cancelWaitingPrescription),
  defineRoute(prescriptionApi.dismiss, dismissSentBack),
  defineRoute(prescriptionApi.print, renderPrescription),
  defineRoute(formulaApi.list, listFormulas),
  defineRoute(formulaApi.create, createFormula),
  defineRoute(formulaApi.delete, deleteFormula),
];
