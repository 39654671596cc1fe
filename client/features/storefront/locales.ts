import { defineStrings } from '@/shared/i18n/i18n';

export const STOREFRONT_STRINGS = {
  storefront: { en: 'Storefront', zh: '诊所主页' },
  publish: { en: 'Publish', zh: '发布' },
  publishHint: {
    en: 'Anyone with the link can see the page and request an appointment.',
    zh: '发布后，任何人都可通过链接查看并预约。',
  },
  published: { en: 'Published', zh: '已发布' },
  notPublished: { en: 'Not published', zh: '未发布' },
  link: { en: 'Public link', zh: '公开链接' },
  clinicProfile: { en: 'Clinic profile', zh: '诊所介绍' },
  introduction: { en: 'Introduction', zh: '简介' },
  publicPhone: { en: 'Public phone', zh: '联系电话' },
  services: { en: 'Services', zh: '诊疗项目' },
  noServices: { en: 'Add the services that you charge for.', zh: '添加需要收费的诊疗项目。' },
  addService: { en: 'Add service', zh: '添加项目' },
  title: { en: 'Title', zh: '名称' },
  price: { en: 'Price', zh: '价格' },
  showPublicly: { en: 'Show on the storefront', zh: '在诊所主页展示' },
  deleteHint: { en: 'Past charges keep their title and price.', zh: '既往收费记录不受影响。' },
  publicHours: { en: "Public doctors' hours", zh: '公开的出诊时间' },
  hours: { en: 'Hours', zh: '排班' },
};

export const useStorefrontStrings = defineStrings('storefront', STOREFRONT_STRINGS);
