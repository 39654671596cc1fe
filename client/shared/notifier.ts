import { createContext } from 'react';

export interface NotifierMessage {
  text: string;
  /** The route that the notice opens. */
  href: string;
}

export interface Notifier {
  /** Called once a staff member is signed in. */
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: NotifierMessage) => void): () => void;
}

export const NotifierContext = createContext<Notifier | undefined>(undefined);
