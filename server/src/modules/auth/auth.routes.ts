import { authApi } from '@loquat/domain/auth/auth.api';
import { defineRoute } from '../../shared/route';
import { updateUserRow } from './session.model';
import { getSession, signOut } from './session.service';
import { sendSignInCode, verifySignInCode } from './signInCode.service';

export const authRoutes = [
  defineRoute(authApi.sendCode, sendSignInCode),
  defineRoute(authApi.verifyCode, verifySignInCode),
  defineRoute(authApi.getSession, getSession),
  defineRoute(authApi.updateAccount, updateUserRow),
  defineRoute(authApi.signOut, signOut),
];
