import { staffApi } from '@loquat/domain/staff/staff.api';
import { defineRoute } from '../../shared/route';
import { insertStaff } from './staff.model';
import { acceptInvite, listStaff, updateStaff } from './staff.service';

export const staffRoutes = [
  defineRoute(staffApi.list, listStaff),
  defineRoute(staffApi.invite, insertStaff),
  defineRoute(staffApi.update, updateStaff),
  defineRoute(staffApi.acceptInvite, acceptInvite),
];
