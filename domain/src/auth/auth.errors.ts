import type { ErrorDefinitions } from '../common/errorDefinition';

export const authErrors = {
  INVALID_CODE: {
    status: 401,
    text: { en: 'That code is wrong or has expired.', zh: '验证码错误或已过期。' },
  },
  MAIL_NOT_CONFIGURED: {
    status: 409,
    text: {
      en: 'This server cannot send mail. Use a text message.',
      zh: '服务器未开通邮件发送，请使用短信。',
    },
  },
  CODE_DELIVERY_FAILED: {
    status: 502,
    text: { en: 'The code could not be sent. Try again.', zh: '验证码发送失败，请重试。' },
  },
} satisfies ErrorDefinitions;
