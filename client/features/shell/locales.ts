import { defineStrings } from '@/shared/i18n/i18n';

export const useShellStrings = defineStrings('shell', {
  dashboard: { en: 'Dashboard', zh: '工作台' },
  queue: { en: 'Queue', zh: '候诊队列' },
  appointments: { en: 'Appointments', zh: '预约' },
  patients: { en: 'Patients', zh: '患者' },
  followUps: { en: 'Follow-ups', zh: '随访' },
  dispense: { en: 'Dispense', zh: '发药' },
  pharmacy: { en: 'Pharmacy', zh: '药房' },
  storefront: { en: 'Storefront', zh: '诊所主页' },
  reports: { en: 'Reports', zh: '统计报表' },
  learning: { en: 'Learning', zh: '学习' },
  settings: { en: 'Settings', zh: '设置' },
  account: { en: 'My account', zh: '我的账号' },
  openMenu: { en: 'Open menu', zh: '打开菜单' },
  closeMenu: { en: 'Close menu', zh: '关闭菜单' },
  offline: {
    en: 'Offline. Changes are disabled; notes are kept and sent later.',
    zh: '离线。暂不能修改数据，备注和病历会先保存，联网后发送。',
  },
  dataAge: { en: 'Data is {{age}} old.', zh: '数据更新于 {{age}}前。' },
  refusedNotes: {
    en: '{{count}} notes were not accepted.',
    enOne: 'A note was not accepted.',
    zh: '有 {{count}} 条记录未能提交。',
  },
  crashed: {
    en: 'This screen ran into a problem. Your notes are safe.',
    zh: '页面出错了，已填写的备注和病历不受影响。',
  },
  notFound: { en: 'This page does not exist.', zh: '页面不存在。' },
  goToDashboard: { en: 'Go to the dashboard', zh: '返回工作台' },
});
