import type { ErrorDefinitions } from '../common/errorDefinition';

export const staffErrors = {
  ALREADY_IN_CLINIC: {
    status: 409,
    text: { en: 'This person already works in a clinic.', zh: '该用户已在一家诊所任职。' },
  },
  PHONE_ALREADY_INVITED: {
    status: 409,
    text: { en: 'This phone is already on the staff list.', zh: '该手机号已在员工名单中。' },
  },
  LAST_ADMIN: {
    status: 409,
    text: { en: 'A clinic needs one active admin.', zh: '诊所须保留至少一名在职管理员。' },
  },
} satisfies ErrorDefinitions;
