import { articleApi } from '@loquat/domain/learning/article.api';
import { defineRoute } from '../../shared/route';
import { deleteArticleRow, insertArticle, updateArticleRow } from './article.model';
import { listArticles } from './article.service';

export const articleRoutes = [
  defineRoute(articleApi.list, listArticles),
  defineRoute(articleApi.create, insertArticle),
  defineRoute(articleApi.update, updateArticleRow),
  defineRoute(articleApi.delete, deleteArticleRow),
];
