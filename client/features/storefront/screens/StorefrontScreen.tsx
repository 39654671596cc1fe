import { formatPhone } from '@loquat/domain/common/formatting';
import { storefrontApi, type Storefront } from '@loquat/domain/storefront/storefront.api';
import {
  Card,
  EditorWithPreview,
  FormFooter,
  FormText,
  LinkPanel,
  QueryView,
  Screen,
  SwitchRow,
} from '@/components/ui';
import { useClinicStrings } from '@/features/clinic/locales';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { PublicHours } from '../components/PublicHours';
import { ServiceList } from '../components/ServiceList';
import { useStorefrontStrings } from '../locales';

function ProfileCards({ storefront, canEdit }: { storefront: Storefront; canEdit: boolean }) {
  const t = useStorefrontStrings();
  const { introduction, phone } = storefront;
  const update = useApiMutation(storefrontApi.update);
  const form = useApiForm(storefrontApi.update, {
    defaultValues: { introduction, phone: phone && formatPhone(phone) },
    storageName: 'storefront',
  });
  const field = { control: form.control, readOnly: !canEdit };
  return (
    <>
      <Card>
        <SwitchRow
          label={t('publish')}
          hint={t('publishHint')}
          value={storefront.published}
          disabled={!canEdit}
          onChange={(published) => update.run({ published })}
        />
        {storefront.published && <LinkPanel label={t('link')} link={storefront.link} />}
      </Card>
      <Card title={t('clinicProfile')}>
        <FormText {...field} name="introduction" label={t('introduction')} multiline />
        <FormText {...field} name="phone" label={t('publicPhone')} inputMode="tel" />
        {form.isDirty && <FormFooter form={form} />}
      </Card>
    </>
  );
}

export function StorefrontScreen() {
  const t = useStorefrontStrings();
  const clinicStrings = useClinicStrings();
  const canEdit = useStaffSession().isAllowed('administerClinic');
  const storefront = useApiQuery(storefrontApi.get, {});
  const preview = useApiQuery(storefrontApi.preview, { language: useLanguage() });
  return (
    <Screen title={t('storefront')} subtitle={canEdit ? undefined : clinicStrings('readOnly')}>
      <EditorWithPreview preview={preview}>
        <QueryView query={storefront}>
          {(data) => <ProfileCards storefront={data} canEdit={canEdit} />}
        </QueryView>
        <ServiceList canEdit={canEdit} />
        <PublicHours canEdit={canEdit} />
      </EditorWithPreview>
    </Screen>
  );
}
