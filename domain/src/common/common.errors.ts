import type { ErrorDefinitions } from './errorDefinition';
import type { LocalizedText } from './language';

export interface FieldError {
  /** Dot-separated, such as `lines.0.qty`. */
  path: string;
  message: string;
  /** `message` in both languages. */
  text: LocalizedText;
}

export const commonErrors = {
  UNAUTHENTICATED: { status: 401, text: { en: 'Please sign in again.', zh: '请重新登录。' } },
  FORBIDDEN: { status: 403, text: { en: 'Your role cannot do this.', zh: '您的角色无此权限。' } },
  NOT_FOUND: { status: 404, text: { en: 'This record was not found.', zh: '未找到该记录。' } },
  PAYLOAD_TOO_LARGE: {
    status: 413,
    text: { en: 'This is too large to send.', zh: '内容过大，无法提交。' },
  },
  INVALID_INPUT: {
    status: 422,
    text: ({ fields }: { fields: FieldError[] }) => ({
      en: `Check what you entered. ${fields[0]?.text.en ?? ''}`,
      zh: `请检查填写的内容。${fields[0]?.text.zh ?? ''}`,
    }),
  },
  IDEMPOTENCY_KEY_REUSED: {
    status: 422,
    text: {
      en: 'An earlier attempt was already saved, with different content. Check what was saved.',
      zh: '此前的提交已经保存，且内容与本次不同，请先核对已保存的记录。',
    },
  },
  RATE_LIMITED: {
    status: 429,
    text: ({ retryAfterSeconds }: { retryAfterSeconds: number }) => ({
      en: `Too many requests. Please wait ${retryAfterSeconds} s and try again.`,
      zh: `操作过于频繁，请等待 ${retryAfterSeconds} 秒后重试。`,
    }),
  },
  INTERNAL_ERROR: {
    status: 500,
    text: { en: 'Something went wrong on the server.', zh: '服务器出错了。' },
  },
  DATABASE_UNAVAILABLE: {
    status: 503,
    text: { en: 'The server is unavailable. Try again shortly.', zh: '服务暂不可用，请稍后重试。' },
  },
} satisfies ErrorDefinitions;
