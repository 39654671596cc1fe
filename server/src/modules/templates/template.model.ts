import type { Template } from '@loquat/domain/templates/template.api';
import { sql } from 'kysely';
import type { ClinicContext } from '../../shared/context';

const COLUMNS = ['id', 'name', 'province', 'fields', sql<boolean>`false`.as('builtIn')] as const;

export function selectTemplates({ db, clinic }: ClinicContext): Promise<Template[]> {
  return db
    .selectFrom('templates')
    .select(COLUMNS)
    .where('clinicId', '=', clinic.id)
    .orderBy('name')
    .execute();
}

export function insertTemplate(
  { db, clinic }: ClinicContext,
  { fields, ...template }: Omit<Template, 'id' | 'builtIn'>,
): Promise<Template> {
  return db
    .insertInto('templates')
    .values({ ...template, fields: JSON.stringify(fields), clinicId: clinic.id })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateTemplateRow(
  { db, clinic }: ClinicContext,
  { id, fields, ...template }: Omit<Template, 'builtIn'>,
): Promise<Template | undefined> {
  return db
    .updateTable('templates')
    .set({ ...template, fields: JSON.stringify(fields) })
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();
}
