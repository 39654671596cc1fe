import type { LocalizedText } from './language';

interface ErrorDefinition {
  status: number;
  /** A function receives the `details` that the server sends with the error. */
  text: LocalizedText | ((details: never) => LocalizedText);
}

export type ErrorDefinitions = Record<string, ErrorDefinition>;
