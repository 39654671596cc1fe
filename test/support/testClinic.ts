import { randomInt } from 'node:crypto';
import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { shiftDay } from '@loquat/domain/common/days';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { createSession } from '@loquat/server/modules/auth/session.service';
import { createApiCaller } from './apiCaller';

export function generatePhone() {
  return `+86139${String(randomInt(1e8)).padStart(8, '0')}`;
}

/** The session is dated in the future, so that it stays valid however far a test moves the clock. */
export async function createUser(server, phone = generatePhone()) {
  const { token } = await createSession({ db: server.db, now: new Date('2100-01-01') }, phone);
  return { phone, ...createApiCaller(server.url, token) };
}

/** Creates a clinic with one signed-in staff member per role. */
export async function createTestClinic(server, profile = {}) {
  const owner = await createUser(server);
  const { clinic, staff } = await owner.call(clinicApi.create, {
    name: 'Riverside Clinic',
    province: '浙江省',
    city: '杭州市',
    timeZone: 'Asia/Shanghai',
    ownerName: 'Chen Hui',
    ...profile,
  });
  const admin = { ...staff, ...owner };

  async function addStaff(role, name) {
    const user = await createUser(server);
    const invite = await admin.call(staffApi.invite, { name, role, phone: user.phone });
    return { ...(await user.call(staffApi.acceptInvite, { id: invite.id })), ...user };
  }

  return {
    ...clinic,
    admin,
    doctor: await addStaff('doctor', 'Lin Tao'),
    desk: await addStaff('desk', 'Zhou Min'),
    pharmacist: await addStaff('pharmacist', 'Wu Jie'),
    addStaff,
    /** The clinic's day, `offset` days from today. */
    getDay: (offset = 0) => shiftDay(getClinicDay(server.clock.getNow(), clinic.timeZone), offset),
  };
}
