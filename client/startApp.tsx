import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { http } from '@/shared/api/http';
import { NotifierContext, type Notifier } from '@/shared/notifier';

const routes = require.context('./app');

interface AppServices {
  notifier?: Notifier;
  /** Overrides the API URL of the app config. */
  apiUrl?: string;
}

export function startApp({ notifier, apiUrl }: AppServices = {}): void {
  if (apiUrl) http.defaults.baseURL = apiUrl;
  registerRootComponent(() => (
    <NotifierContext value={notifier}>
      <ExpoRoot context={routes} />
    </NotifierContext>
  ));
}
