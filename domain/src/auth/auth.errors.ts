import type { ErrorDefinitions } from '../common/errorDefinition';

export const authErrors = {
  INVALID_CODE: {
    status: 401,
    text: { en: 'That code is wrong or has expired.', zh: '验证码错误或已过期。' },
  },
  CODE_DELIVERY_FAILED: {
    status: 502,
    text: { en: 'The code could not be sent. Try again.', zh: '验证码发送失败，请重试。' },
  },
} satisfies ErrorDefinitions;
