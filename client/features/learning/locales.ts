import { defineStrings } from '@/shared/i18n/i18n';

export const useLearningStrings = defineStrings('learning', {
  title: { en: 'Learning', zh: '学习' },
  veteran_doctors: { en: 'Veteran doctors', zh: '名老中医' },
  chronic_prevention: { en: 'Chronic disease prevention', zh: '慢病防治' },
  other: { en: 'Other', zh: '其他' },
  add: { en: 'Add article', zh: '添加文章' },
  section: { en: 'Section', zh: '栏目' },
  articleTitle: { en: 'Title', zh: '标题' },
  body: { en: 'Text', zh: '正文' },
  builtIn: { en: 'From Loquat', zh: '枇杷诊所提供' },
  empty: { en: 'No articles in this section yet.', zh: '该栏目暂无文章。' },
  chooseOne: { en: 'Choose an article to read it.', zh: '选择一篇文章开始阅读。' },
});
