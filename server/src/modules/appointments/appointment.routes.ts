import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { defineRoute } from '../../shared/route';
import { selectRequests } from './appointment.model';
import {
  confirmAppointment,
  createAppointment,
  listAppointments,
  markAppointmentArrived,
  markAppointmentCancelled,
  rescheduleAppointment,
} from './appointment.service';
import { listSchedules, listSlots, updateSchedule } from './schedule.service';

export const appointmentRoutes = [
  defineRoute(appointmentApi.list, listAppointments),
  defineRoute(appointmentApi.listRequests, selectRequests),
  defineRoute(appointmentApi.listSlots, listSlots),
  defineRoute(appointmentApi.create, createAppointment),
  defineRoute(appointmentApi.reschedule, rescheduleAppointment),
  defineRoute(appointmentApi.confirm, confirmAppointment),
  defineRoute(appointmentApi.cancel, markAppointmentCancelled),
  defineRoute(appointmentApi.markArrived, markAppointmentArrived),
  defineRoute(appointmentApi.listSchedules, listSchedules),
  defineRoute(appointmentApi.updateSchedule, updateSchedule),
];
