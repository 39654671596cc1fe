import type { ErrorDefinitions } from '../common/errorDefinition';

export const appointmentErrors = {
  SLOT_TAKEN: { status: 409, text: { en: 'Slot taken.', zh: '该时段已被预约。' } },
  SLOT_NOT_OFFERED: {
    status: 409,
    text: { en: 'This time is not open for booking.', zh: '该时段未开放预约。' },
  },
  APPOINTMENT_STATUS_CONFLICT: {
    status: 409,
    text: { en: 'This appointment has changed meanwhile.', zh: '该预约的状态已变更。' },
  },
  INVALID_SIGNATURE: {
    status: 401,
    text: { en: 'The webhook signature is wrong or stale.', zh: 'Webhook 签名错误或已过期。' },
  },
} satisfies ErrorDefinitions;
