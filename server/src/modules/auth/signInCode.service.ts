import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type authApi } from '@loquat/domain/auth/auth.api';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { LocalizedText } from '@loquat/domain/common/language';
import { addMinutes } from 'date-fns/addMinutes';
import { ipKeyGenerator } from 'express-rate-limit';
import { runInTransaction } from '../../db/transaction';
import type { PublicContext } from '../../shared/context';
import { DomainError } from '../../shared/errors';
import { consumeRateLimits } from '../../shared/rateLimits';
import { hashSecret } from '../../shared/secrets';
import { findUserByPhone } from './session.model';
import { createSession } from './session.service';
import { deleteSignInCode, incrementAttemptCount, upsertSignInCode } from './signInCode.model';

const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;
const MAIL_SUBJECT = { en: 'Your Loquat sign-in code', zh: '枇杷诊所登录验证码' };

function hashCode(phone: string, code: string): string {
  return hashSecret(`${phone}:${code}`);
}

function buildCodeMessage(code: string): LocalizedText {
  return {
    en: `Your Loquat sign-in code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes.`,
    zh: `【枇杷诊所】您的登录验证码为 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。`,
  };
}

export async function sendSignInCode(
  { db, now, ipAddress, dependencies }: PublicContext,
  { phone, language, channel }: ParsedInput<typeof authApi.sendCode>,
): Promise<null> {
  const { smsSender, mailSender, logger } = dependencies;
  if (channel === 'mail' && !mailSender) throw new DomainError('MAIL_NOT_CONFIGURED');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await runInTransaction({ db, now }, async (context) => {
    await consumeRateLimits(context, [
      { key: `code-minute:${phone}`, maxCount: 1, windowSeconds: 60 },
      { key: `code-hour:${phone}`, maxCount: 10, windowSeconds: 3600 },
      // A clinic's tablets share one IP address.
      { key: `code-ip:${ipKeyGenerator(ipAddress)}`, maxCount: 60, windowSeconds: 3600 },
    ]);
    const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES);
    await upsertSignInCode(context, { phone, codeHash: hashCode(phone, code), expiresAt });
  });

  const text = buildCodeMessage(code)[language];
  const logFailure = (error: unknown) => logger.error({ error }, 'Sign-in code delivery failed');
  if (channel === 'mail') {
    const to = (await findUserByPhone({ db, now }, phone))?.email;
    // Not awaited: a delay or an error would reveal that the phone has an account.
    if (to) mailSender?.send({ to, subject: MAIL_SUBJECT[language], text }).catch(logFailure);
    return null;
  }

  try {
    await smsSender.send({ to: phone, text });
  } catch (error) {
    logFailure(error);
    throw new DomainError('CODE_DELIVERY_FAILED');
  }
  return null;
}

/** Runs outside a transaction, so that a failed attempt is still counted. */
export async function verifySignInCode(
  context: PublicContext,
  { phone, code }: ParsedInput<typeof authApi.verifyCode>,
) {
  const attempt = await incrementAttemptCount(context, phone);
  if (!attempt || attempt.attemptCount > MAX_ATTEMPT_COUNT) throw new DomainError('INVALID_CODE');
  const isMatch = await deleteSignInCode(context, phone, hashCode(phone, code));
  if (!isMatch) throw new DomainError('INVALID_CODE');
  return createSession(context, phone);
}
