import { defineStrings } from '@/shared/i18n/i18n';

export const CLINIC_STRINGS = {
  createClinic: { en: 'Create clinic', zh: '创建诊所' },
  invitations: { en: 'Invitations', zh: '收到的邀请' },
  accept: { en: 'Accept', zh: '接受' },
  clinicName: { en: 'Clinic name', zh: '诊所名称' },
  ownerName: { en: 'Your name', zh: '您的姓名' },
  province: { en: 'Province', zh: '省份' },
  city: { en: 'City', zh: '城市' },
  address: { en: 'Address', zh: '地址' },
  useLocation: { en: 'Use my location', zh: '使用当前位置' },
  locationSaved: { en: 'Location recorded', zh: '已记录位置' },
  locationRefused: {
    en: 'Location is not available. Type the address instead.',
    zh: '无法获取位置，请手动填写地址。',
  },
  settings: { en: 'Settings', zh: '设置' },
  readOnly: { en: 'Read-only: only an admin can change this.', zh: '只读：仅管理员可以修改。' },
  clinic: { en: 'Clinic', zh: '诊所' },
  staff: { en: 'Staff', zh: '员工' },
  template: { en: 'Template', zh: '模板' },
  channel: { en: 'Booking channel', zh: '预约渠道' },
  history: { en: 'History', zh: '操作记录' },
  profile: { en: 'Clinic profile', zh: '诊所资料' },
  timeZoneHint: { en: 'Such as Asia/Shanghai.', zh: '北京时间请填 Asia/Shanghai。' },
  timeZone: { en: 'Time zone', zh: '时区' },
  currency: { en: 'Currency', zh: '货币' },
  stockWarnings: { en: 'Stock warnings', zh: '库存提醒' },
  lowStockWarn: { en: 'Low-stock warning', zh: '库存不足提醒' },
  lowStockWarnHint: {
    en: 'Warns the doctor when stock cannot fill a prescription.',
    zh: '开方时，库存不够则提醒医生。',
  },
  expiryWarnDays: { en: 'Expiry warning days', zh: '效期提醒天数' },
  defaultReorderLevel: { en: 'Default reorder level', zh: '默认库存下限' },
};

export const useClinicStrings = defineStrings('clinic', CLINIC_STRINGS);
