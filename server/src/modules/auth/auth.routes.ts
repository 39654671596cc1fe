import { authApi } from '@loquat/domain/auth/auth.api';
import { defineRoute } from '../../shared/route';
import { getSession, signOut } from './session.service';
import { sendSignInCode, verifySignInCode } from './signInCode.service';

export const authRoutes = [
  defineRoute(authApi.sendCode, sendSignInCode),
  defineRoute(authApi.verifyCode, verifySignInCode),
  defineRoute(authApi.getSession, getSession),
  defineRoute(authApi.signOut, signOut),
];
