import type { ErrorDefinitions } from '../common/errorDefinition';

export const queueErrors = {
  NO_ONE_WAITING: { status: 409, text: { en: 'No one waiting.', zh: '暂无候诊患者。' } },
  ALREADY_QUEUED: {
    status: 409,
    text: { en: "This patient is already in this doctor's queue.", zh: '该患者已在此医生队列中。' },
  },
  TICKET_STATUS_CONFLICT: {
    status: 409,
    text: { en: 'This ticket has changed meanwhile.', zh: '该排队号的状态已变更。' },
  },
} satisfies ErrorDefinitions;
