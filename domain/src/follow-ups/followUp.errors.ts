import type { ErrorDefinitions } from '../common/errorDefinition';

export const followUpErrors = {
  FOLLOW_UP_CLOSED: {
    status: 409,
    text: { en: 'This follow-up is already closed.', zh: '该随访已结束。' },
  },
} satisfies ErrorDefinitions;
