import path from 'node:path';
import { authApi } from '@loquat/domain/auth/auth.api';

export const WEB_DIRECTORY = path.join(import.meta.dirname, '../../client/dist/web');

/** Stores `actor`'s session as a sign-in does, then opens `route`. */
export async function openAs(page, serverUrl, actor, route) {
  const profile = JSON.stringify(await actor.call(authApi.getSession));
  await page.goto(`${serverUrl}/api/health`);
  await page.evaluate(
    ({ token, profile }) => {
      localStorage.setItem('loquat.token', token);
      localStorage.setItem('loquat:session:profile', profile);
    },
    { token: actor.token, profile },
  );
  await page.goto(serverUrl + route);
}
