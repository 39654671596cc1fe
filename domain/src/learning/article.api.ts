import { z } from 'zod';
import { defineEndpoints, idInput, languageInput, defineListOutput } from '../common/endpoint';
import { defineRequiredTextField } from '../common/fields';

export const ARTICLE_SECTIONS = ['veteran_doctors', 'chronic_prevention', 'other'] as const;
export type ArticleSection = (typeof ARTICLE_SECTIONS)[number];

const articleInput = z.object({
  section: z.enum(ARTICLE_SECTIONS),
  title: defineRequiredTextField(200),
  body: defineRequiredTextField(50_000),
});
export type ArticleInput = z.infer<typeof articleInput>;

const articleSchema = articleInput.extend({
  id: z.string(),
  publishedAt: z.string(),
  builtIn: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

export const articleApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/articles',
    summary: "List the clinic's own articles, then the built-in ones in `language`",
    access: 'readClinic',
    input: languageInput.extend({ section: z.enum(ARTICLE_SECTIONS).optional() }),
    output: defineListOutput(articleSchema),
  },
  create: {
    method: 'post',
    path: '/articles',
    summary: 'Add an article',
    access: 'administerClinic',
    input: articleInput,
    output: articleSchema,
  },
  update: {
    method: 'put',
    path: '/articles/:id',
    summary: "Change one of the clinic's articles",
    access: 'administerClinic',
    input: articleInput.extend(idInput.shape),
    output: articleSchema,
  },
  delete: {
    method: 'delete',
    path: '/articles/:id',
    summary: "Delete one of the clinic's articles",
    access: 'administerClinic',
    input: idInput,
    output: articleSchema,
  },
});
