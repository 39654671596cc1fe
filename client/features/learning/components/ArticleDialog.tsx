import {
  ARTICLE_SECTIONS,
  articleApi,
  type Article,
  type ArticleSection,
} from '@loquat/domain/learning/article.api';
import { FormChoice, FormDialog, FormText, toOptions } from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLearningStrings } from '../locales';

interface ArticleDialogProps {
  article?: Article;
  section?: ArticleSection;
  onClose: () => void;
}

export function ArticleDialog({ article, section, onClose }: ArticleDialogProps) {
  const t = useLearningStrings();
  const form = useApiForm(article ? articleApi.update : articleApi.create, {
    defaultValues: article ?? { section, title: '', body: '' },
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormDialog title={article?.title ?? t('add')} form={form} onClose={onClose}>
      <FormChoice
        control={control}
        name="section"
        label={t('section')}
        options={toOptions(ARTICLE_SECTIONS, t)}
      />
      <FormText control={control} name="title" label={t('articleTitle')} />
      <FormText control={control} name="body" label={t('body')} multiline />
    </FormDialog>
  );
}
