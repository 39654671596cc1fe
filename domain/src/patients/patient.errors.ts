import type { ErrorDefinitions } from '../common/errorDefinition';

export const patientErrors = {
  PATIENT_HAS_OPEN_VISIT: {
    status: 409,
    text: {
      en: 'This patient has an open visit. Finish it first.',
      zh: '该患者正在就诊，请先结束就诊。',
    },
  },
  PATIENT_VERSION_CONFLICT: {
    status: 409,
    text: {
      en: 'Someone else changed this profile meanwhile. Check it, then save again.',
      zh: '其他人刚修改了该档案，请核对后再保存。',
    },
  },
} satisfies ErrorDefinitions;
