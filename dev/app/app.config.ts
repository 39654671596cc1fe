import type { ConfigContext } from 'expo/config';
import clientConfig from '../../client/app.json';

/** Leaves out the icons and plugins, whose paths are relative to the client and need a native build. */
export default function createDevAppConfig({ config }: ConfigContext) {
  const { name, slug, version, scheme, orientation, userInterfaceStyle, ios } = clientConfig.expo;
  const web = { favicon: '../../client/assets/logo.png' };
  return { ...config, name, slug, version, scheme, orientation, userInterfaceStyle, ios, web };
}
