import { authApi, CODE_LENGTH } from '@loquat/domain/auth/auth.api';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { AppText, Button, Card, FailureNotice, FormText, SubmitButton } from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { startSession, useSessionStore } from '@/shared/session/sessionStore';
import { CodeField } from '../components/CodeField';
import { EntryLayout } from '../components/EntryLayout';
import { useAuthStrings } from '../locales';

interface CodeRequest {
  phone: string;
  channel?: 'sms' | 'mail';
}

function PhoneStep({ phone, onSent }: { phone: string; onSent: (request: CodeRequest) => void }) {
  const t = useAuthStrings();
  const language = useLanguage();
  const form = useApiForm(authApi.sendCode, {
    defaultValues: { phone },
    externalValues: { language },
    onSuccess: (_output, values) => onSent(values),
  });
  function sendCode(channel: CodeRequest['channel']) {
    form.setValue('channel', channel);
    return form.submit();
  }
  return (
    <>
      <FormText
        control={form.control}
        name="phone"
        label={t('phoneNumber')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => sendCode('sms')}
      />
      <FailureNotice error={form.error} />
      <SubmitButton
        form={form}
        label={t('sendCode')}
        needsServer={false}
        onPress={() => sendCode('sms')}
      />
      <Button
        variant="bare"
        label={t('sendByMail')}
        disabled={form.isPending}
        onPress={() => sendCode('mail')}
      />
    </>
  );
}

function CodeStep({ phone, channel, onBack }: CodeRequest & { onBack: () => void }) {
  const t = useAuthStrings();
  const [code, setCode] = useState('');
  const verification = useApiMutation(authApi.verifyCode);
  const verifyCode = (value: string) =>
    verification.runInline({ phone, code: value }, (session) => void startSession(session));
  function changeCode(value: string) {
    setCode(value);
    if (value.length === CODE_LENGTH && value !== code) verifyCode(value);
  }
  return (
    <>
      <AppText color="secondary">
        {t(channel === 'mail' ? 'mailSent' : 'smsSent', { phone })}
      </AppText>
      <CodeField onChange={changeCode} />
      <FailureNotice error={verification.error} />
      <SubmitButton
        form={{ ...verification, submit: () => verifyCode(code) }}
        label={t('signIn')}
        needsServer={false}
        disabled={code.length < CODE_LENGTH}
      />
      <Button variant="bare" label={t('startOver')} onPress={onBack} />
    </>
  );
}

export function SignInScreen() {
  const t = useAuthStrings();
  const session = useSessionStore((state) => state.session);
  const [request, setRequest] = useState<CodeRequest>({ phone: '' });
  if (session) return <Redirect href={session.staff ? '/' : '/create-clinic'} />;
  return (
    <EntryLayout maxWidth={440}>
      <Card title={t('signIn')}>
        {request.channel ? (
          <CodeStep {...request} onBack={() => setRequest({ phone: request.phone })} />
        ) : (
          <PhoneStep phone={request.phone} onSent={setRequest} />
        )}
      </Card>
    </EntryLayout>
  );
}
