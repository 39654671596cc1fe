import { dropDatabase } from '@loquat/dev/database';
import { createTestDatabase } from './testDatabase';

export default async function setUpDatabase(project) {
  const databaseUrl = await createTestDatabase();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
