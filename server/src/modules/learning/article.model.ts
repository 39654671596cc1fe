import type { ArticleInput } from '@loquat/domain/learning/article.api';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';

const COLUMNS = [
  'id',
  'section',
  'title',
  'body',
  'publishedAt',
  sql<boolean>`false`.as('builtIn'),
] as const;

export function selectArticles({ db, clinic }: ClinicContext) {
  return db
    .selectFrom('articles')
    .select(COLUMNS)
    .where('clinicId', '=', clinic.id)
    .orderBy('publishedAt', 'desc')
    .execute();
}

export function insertArticle({ db, clinic, now }: ClinicContext, article: ArticleInput) {
  return db
    .insertInto('articles')
    .values({ ...article, clinicId: clinic.id, publishedAt: now })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateArticleRow(
  { db, clinic }: ClinicContext,
  { id, ...article }: ArticleInput & { id: string },
) {
  return db
    .updateTable('articles')
    .set(article)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
}

export function deleteArticleRow({ db, clinic }: ClinicContext, { id }: { id: string }) {
  return db
    .deleteFrom('articles')
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
}
