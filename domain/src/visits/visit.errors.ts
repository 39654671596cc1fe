import type { ErrorDefinitions } from '../common/errorDefinition';

export const visitErrors = {
  NOT_OWN_VISIT: {
    status: 403,
    text: { en: "Only this visit's doctor can do this.", zh: '仅接诊医生可执行此操作。' },
  },
  VISIT_OPEN: { status: 409, text: { en: 'Finish this visit first.', zh: '请先结束本次就诊。' } },
  VISIT_CLOSED: {
    status: 409,
    text: { en: 'This visit is already finished.', zh: '本次就诊已结束。' },
  },
} satisfies ErrorDefinitions;
