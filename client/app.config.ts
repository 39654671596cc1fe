import type { ConfigContext } from 'expo/config';

/** The web build is served beside its API. A tablet build needs API_URL. */
export default function createAppConfig({ config }: ConfigContext) {
  return { ...config, extra: { apiUrl: String(process.env.API_URL || '/api') } };
}
