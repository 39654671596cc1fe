import type { ErrorDefinitions } from '../common/errorDefinition';

export const visitErrors = {
  NOT_OWN_VISIT: {
    status: 403,
    text: { en: "Only this visit's doctor can do this.", zh: '仅接诊医生可执行此操作。' },
  },
  VISIT_OPEN: { status: 409, text: { en: 'Finish this visit first.', zh: '请先结束本次就诊。' } },
  VISIT_NOT_EMPTY: {
    status: 409,
    text: {
      en: 'This visit already has entries. Its doctor must clear them or finish it.',
      zh: '本次就诊已有记录，请由接诊医生清空内容或结束就诊。',
    },
  },
  ALLERGIES_CHANGED: {
    status: 409,
    text: {
      en: "This patient's allergies have just changed. Check them, then finish.",
      zh: '该患者的过敏史刚被修改，请核对后再结束就诊。',
    },
  },
  VISIT_CLOSED: {
    status: 409,
    text: { en: 'This visit is already finished.', zh: '本次就诊已结束。' },
  },
} satisfies ErrorDefinitions;
