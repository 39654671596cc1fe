import { defineStrings } from '@/shared/i18n/i18n';

export const useChannelStrings = defineStrings('channel', {
  enabled: { en: 'Take bookings from a messaging account', zh: '接受来自消息平台的预约' },
  enabledHint: {
    en: 'Requests appear under Appointments, whether or not the storefront is published.',
    zh: '预约申请会显示在“预约”中，与诊所主页是否发布无关。',
  },
  bookingLink: { en: 'Booking link', zh: '预约链接' },
  bookingLinkHint: {
    en: "Put it in your account's menu or auto-reply.",
    zh: '可放在公众号菜单或自动回复中。',
  },
  webhook: { en: 'Webhook for a bot', zh: '机器人 Webhook' },
  webhookHint: {
    en: 'For a developer. Requests are signed by the Standard Webhooks scheme.',
    zh: '供开发者使用，请求按 Standard Webhooks 规范签名。',
  },
  webhookUrl: { en: 'Address', zh: '地址' },
  webhookSecret: { en: 'Signing secret', zh: '签名密钥' },
  replace: { en: 'Replace', zh: '重新生成' },
  replaceWarning: {
    en: 'The present one stops working at once.',
    zh: '当前的链接或密钥将立即失效。',
  },
});
