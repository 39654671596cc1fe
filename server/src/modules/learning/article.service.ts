import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Article, articleApi } from '@loquat/domain/learning/article.api';
import type { ClinicContext } from '../../shared/context';
import { selectArticles } from './article.model';
import { BUILT_IN_ARTICLES, BUILT_IN_NOTICE, BUILT_IN_PUBLISHED_AT } from './builtInArticles';

export async function listArticles(
  context: ClinicContext,
  { section, language }: ParsedInput<typeof articleApi.list>,
) {
  const builtInArticles = BUILT_IN_ARTICLES.map(({ title, paragraphs, ...article }): Article => ({
    ...article,
    title: title[language],
    body: [...paragraphs[language], BUILT_IN_NOTICE[language]].join('\n\n'),
    publishedAt: BUILT_IN_PUBLISHED_AT,
    builtIn: true,
  }));
  const articles = [...(await selectArticles(context)), ...builtInArticles];
  return { items: articles.filter((article) => !section || article.section === section) };
}
