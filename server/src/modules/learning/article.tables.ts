import type { ArticleInput } from '@loquat/domain/learning/article.api';
import type { ClinicRow, Instant } from '../../db/columns';

export interface ArticleTables {
  articles: ClinicRow & ArticleInput & { publishedAt: Instant };
}
