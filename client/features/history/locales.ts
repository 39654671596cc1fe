import type { LocalizedText } from '@loquat/domain/common/language';
import { GENDER_LABELS } from '@loquat/domain/patients/labels';
import { RECORD_LABELS } from '@loquat/domain/templates/recordFields';
import { VITAL_NAMES, VITALS } from '@loquat/domain/visits/vitals';
import { SCHEDULE_STRINGS } from '@/features/appointments/locales';
import { CLINIC_STRINGS } from '@/features/clinic/locales';
import { PATIENT_FIELD_STRINGS } from '@/features/patients/locales';
import { PRESCRIPTION_FIELD_STRINGS } from '@/features/prescriptions/locales';
import { STAFF_STRINGS } from '@/features/staff/locales';
import { STOREFRONT_STRINGS } from '@/features/storefront/locales';
import { TEMPLATE_STRINGS } from '@/features/templates/locales';
import { defineStrings } from '@/shared/i18n/i18n';

export const useHistoryStrings = defineStrings('history', {
  history: { en: 'History', zh: '操作记录' },
  patient: { en: 'Patient', zh: '患者' },
  visit: { en: 'Visit', zh: '就诊' },
  prescription: { en: 'Prescription', zh: '处方' },
  staff: { en: 'Staff', zh: '员工' },
  setting: { en: 'Settings', zh: '设置' },
  created: { en: 'Added', zh: '新增' },
  changed: { en: 'Changed', zh: '修改' },
  noActor: { en: 'Online booking or sign-up', zh: '在线预约或注册' },
  empty: { en: 'Changes are listed here as they are made.', zh: '每次修改都会记录在这里。' },
});

/** The wording of the recorded field names, and of their enumerated values. */
export const HISTORY_TERMS: Record<string, LocalizedText | undefined> = {
  ...STAFF_STRINGS,
  ...CLINIC_STRINGS,
  ...TEMPLATE_STRINGS,
  ...STOREFRONT_STRINGS,
  ...SCHEDULE_STRINGS,
  ...PATIENT_FIELD_STRINGS,
  ...PRESCRIPTION_FIELD_STRINGS,
  ...GENDER_LABELS,
  ...RECORD_LABELS,
  ...Object.fromEntries(VITAL_NAMES.map((name) => [name, VITALS[name].label])),
  true: { en: 'Yes', zh: '是' },
  false: { en: 'No', zh: '否' },
  status: { en: 'Status', zh: '状态' },
  type: { en: 'Type', zh: '类型' },
  total: { en: 'Total', zh: '金额' },
  open: { en: 'Open', zh: '就诊中' },
  closed: { en: 'Closed', zh: '已结束' },
  text: { en: 'Text', zh: '内容' },
  fields: { en: 'Fields', zh: '项目' },
  vitals: { en: 'Vital signs', zh: '生命体征' },
  cancellation: { en: 'Cancellation', zh: '作废原因' },
  deletedAt: { en: 'Deleted', zh: '删除时间' },
  keyIssuedAt: { en: 'Link or secret issued', zh: '链接或密钥生成时间' },
  birthDateEstimated: { en: 'Birth date is estimated', zh: '出生日期为估算' },
  channelEnabled: { en: 'Booking channel', zh: '预约渠道' },
  mergedIntoId: { en: 'Merged into another record', zh: '已并入另一份档案' },
  userId: { en: 'Joined the clinic', zh: '已加入诊所' },
  name: { en: 'Name', zh: '名称' },
  templateId: { en: 'Template chosen', zh: '已选择模板' },
  channelOpenId: { en: 'Linked to the messaging account', zh: '已关联消息平台账号' },
};
