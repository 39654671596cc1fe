import { defineStrings } from '@/shared/i18n/i18n';

export const useVisitStrings = defineStrings('visits', {
  consultation: { en: 'Consultation', zh: '接诊' },
  visitNumber: { en: 'visit {{count}}', enOne: 'first visit', zh: '第 {{count}} 次就诊' },
  record: { en: 'Record', zh: '病历' },
  vitals: { en: 'Vital signs', zh: '生命体征' },
  bloodPressure: { en: 'Blood pressure', zh: '血压' },
  services: { en: 'Services', zh: '诊疗项目' },
  noServices: {
    en: 'An admin adds services under Storefront.',
    zh: '管理员可在“线上诊所”中添加诊疗项目。',
  },
  serviceGone: { en: 'No longer offered', zh: '该项目已删除' },
  earlierVisits: { en: 'Earlier visits', zh: '既往就诊' },
  noVisits: { en: 'No earlier visits.', zh: '暂无就诊记录。' },
  noTotals: {
    en: 'Finished visits are listed here with their totals.',
    zh: '就诊结束后，这里会列出费用合计。',
  },
  noDiagnosis: { en: 'No diagnosis recorded', zh: '未记录诊断' },
  repeat: { en: 'Repeat', zh: '续方' },
  closeFollowUp: { en: 'Close the follow-up of {{day}}', zh: '完成 {{day}} 的随访' },
  visitTotal: { en: 'Visit total', zh: '本次合计' },
  saving: { en: 'Saving', zh: '保存中' },
  savedOnDevice: { en: 'Waiting to send', zh: '等待发送' },
  finish: { en: 'Finish', zh: '结束就诊' },
  finished: { en: 'Visit finished', zh: '就诊已结束' },
  open: { en: 'In progress', zh: '就诊中' },
  backToQueue: { en: 'Back to the queue', zh: '返回候诊队列' },
  followUp: { en: 'Follow-up', zh: '随访' },
  followUpReason: { en: 'Check on progress', zh: '了解恢复情况' },
  followUpPlanned: { en: 'Follow-up planned for {{day}}.', zh: '已安排 {{day}} 随访。' },
  addendum: { en: 'Addendum', zh: '补充记录' },
  addAddendum: { en: 'Add addendum', zh: '添加补充记录' },
  addendumHint: {
    en: 'A finished record is never changed. This is added with your name and the time.',
    zh: '已结束的病历不可修改，补充记录将附上您的姓名和时间。',
  },
  fromOtherDevice: {
    en: 'Written on two devices at once; kept as an addendum',
    zh: '两台设备同时编辑，以下内容已存为补充记录',
  },
});
