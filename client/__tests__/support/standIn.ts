import { authApi } from '@loquat/domain/auth/auth.api';
import axios from 'axios';
import { sendRequest } from '@/shared/api/callApi';
import { endSession, startSession } from '@/shared/session/sessionStore';

/** `name` is `user`, `clinic` or `demo`. */
export async function createFixture(name) {
  return (await axios.get(`${process.env.STAND_IN_FIXTURE_URL}/${name}`)).data;
}

export async function signInAs({ token }) {
  await endSession();
  const session = await sendRequest(authApi.getSession, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await startSession({ ...session, token });
}
