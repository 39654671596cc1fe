import { authApi } from '@loquat/domain/auth/auth.api';
import { formatPhone } from '@loquat/domain/common/formatting';
import type { Language } from '@loquat/domain/common/language';
import { Card, FormFooter, FormText, ReadingColumn, Screen } from '@/components/ui';
import { useRoleFormat } from '@/features/staff/locales';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { setLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useOutboxStore } from '@/shared/offline/outboxStore';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import { LanguageChips } from '../components/LanguageChips';
import { SignOutButton } from '../components/SignOutButton';
import { UnsentEntry } from '../components/UnsentEntry';
import { useAuthStrings } from '../locales';

export function AccountScreen() {
  const t = useAuthStrings();
  const common = useCommonStrings();
  const formatRoles = useRoleFormat();
  const { user, staff } = useStaffSession();
  const unsentEntries = useOutboxStore((state) => state.entries);
  const accountUpdate = useApiMutation(authApi.updateAccount);
  const form = useApiForm(authApi.updateAccount, {
    defaultValues: { email: user.email },
    onSuccess: () => showToast(common('saved')),
  });

  function changeLanguage(language: Language) {
    setLanguage(language);
    accountUpdate.run({ language });
  }

  return (
    <Screen
      title={t('account')}
      subtitle={joinDetails(staff.name, formatRoles(staff), formatPhone(user.phone))}
      actions={<SignOutButton icon="log-out" label={t('signOut')} />}
    >
      <ReadingColumn>
        {unsentEntries.length > 0 && (
          <Card title={t('unsent')}>
            {unsentEntries.map((entry) => (
              <UnsentEntry key={entry.id} entry={entry} />
            ))}
          </Card>
        )}
        <Card title={t('language')}>
          <LanguageChips onChange={changeLanguage} />
        </Card>
        <Card>
          <FormText
            control={form.control}
            name="email"
            label={t('email')}
            hint={t('emailHint')}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormFooter form={form} />
        </Card>
      </ReadingColumn>
    </Screen>
  );
}
