import { defineStrings } from '@/shared/i18n/i18n';

export const useAuthStrings = defineStrings('auth', {
  signIn: { en: 'Sign in', zh: '登录' },
  tagline: {
    en: 'Queue, consultation and pharmacy for your clinic.',
    zh: '候诊、接诊、药房，一台平板就够了。',
  },
  phoneNumber: { en: 'Phone number', zh: '手机号' },
  phoneHint: {
    en: 'Outside mainland China, start with + and the country code.',
    zh: '非中国大陆号码请以 + 和国家代码开头。',
  },
  sendCode: { en: 'Send code', zh: '获取验证码' },
  sendByMail: { en: 'Send it to my mail address', zh: '发送到我的邮箱' },
  smsSent: {
    en: 'Enter the 6-digit code sent to {{phone}}.',
    zh: '请输入发送至 {{phone}} 的 6 位验证码。',
  },
  mailSent: {
    en: 'If {{phone}} has a mail address, the code is on its way there.',
    zh: '如果 {{phone}} 已绑定邮箱，验证码将发送至该邮箱。',
  },
  code: { en: 'Sign-in code', zh: '验证码' },
  startOver: { en: 'Change number or resend', zh: '更换号码或重新获取' },
  account: { en: 'My account', zh: '我的账号' },
  language: { en: 'Language', zh: '语言' },
  email: { en: 'Mail address', zh: '邮箱' },
  emailHint: {
    en: 'You can have your sign-in code sent here.',
    zh: '登录时可将验证码发送到此邮箱。',
  },
  signOut: { en: 'Sign out', zh: '退出登录' },
  unsentWarning: {
    en: '{{count}} notes are not sent yet. They stay on this device until you sign in here again.',
    enOne: 'One note is not sent yet. It stays on this device until you sign in here again.',
    zh: '还有 {{count}} 条记录未发送，将保留在本机，待您再次在此登录后发送。',
  },
  unsent: { en: 'Unsent notes', zh: '未发送的记录' },
  waiting: { en: 'Waiting to send', zh: '等待发送' },
  notSaved: { en: 'Still being written', zh: '尚未写完' },
  refused: { en: 'Not accepted', zh: '未能提交' },
  discardWarning: {
    en: 'This text exists only on this device.',
    zh: '这些内容仅保存在本机，放弃后无法找回。',
  },
});
