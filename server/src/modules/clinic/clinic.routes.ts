import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { defineRoute } from '../../shared/route';
import { createClinic, updateClinic } from './clinic.service';

export const clinicRoutes = [
  defineRoute(clinicApi.create, createClinic),
  defineRoute(clinicApi.get, (context) => context.clinic),
  defineRoute(clinicApi.update, updateClinic),
];
