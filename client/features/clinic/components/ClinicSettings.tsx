import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { COMMON_CURRENCIES } from '@loquat/domain/common/formatting';
import {
  Card,
  FieldRow,
  FormFooter,
  FormNumber,
  FormSelect,
  FormText,
  ReadingColumn,
  SwitchRow,
  toOptions,
} from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import { useClinicStrings } from '../locales';
import { RegionFields } from './RegionFields';

export function ClinicSettings() {
  const t = useClinicStrings();
  const common = useCommonStrings();
  const { clinic, isAllowed } = useStaffSession();
  const { name, province, city, address, timeZone, currency, expiryWarnDays, defaultReorderLevel } =
    clinic;
  const readOnly = !isAllowed('administerClinic');

  const onSuccess = () => showToast(common('saved'));
  const update = useApiMutation(clinicApi.update);
  const stockForm = useApiForm(clinicApi.update, {
    defaultValues: { expiryWarnDays, defaultReorderLevel },
    storageName: 'stockSettings',
    onSuccess,
  });
  const profileForm = useApiForm(clinicApi.update, {
    defaultValues: { name, province, city, address, timeZone, currency },
    storageName: 'clinicProfile',
    onSuccess,
  });
  const stockField = { control: stockForm.control, readOnly, basis: 180 };
  const profileField = { control: profileForm.control, readOnly, basis: 180 };

  return (
    <ReadingColumn>
      <Card title={t('stockWarnings')}>
        <SwitchRow
          label={t('lowStockWarn')}
          hint={t('lowStockWarnHint')}
          value={clinic.lowStockWarn}
          disabled={readOnly}
          onChange={(lowStockWarn) => update.run({ lowStockWarn }, onSuccess)}
        />
        <FieldRow>
          <FormNumber {...stockField} name="expiryWarnDays" label={t('expiryWarnDays')} />
          <FormNumber {...stockField} name="defaultReorderLevel" label={t('defaultReorderLevel')} />
        </FieldRow>
        {stockForm.isDirty && <FormFooter form={stockForm} />}
      </Card>
      <Card title={t('profile')}>
        <FieldRow>
          <FormText {...profileField} name="name" label={t('clinicName')} />
          <FormText {...profileField} name="address" label={t('address')} />
        </FieldRow>
        <RegionFields control={profileForm.control} disabled={readOnly} />
        <FieldRow>
          <FormText
            {...profileField}
            name="timeZone"
            label={t('timeZone')}
            hint={t('timeZoneHint')}
            autoCapitalize="none"
          />
          <FormSelect
            basis={180}
            control={profileForm.control}
            name="currency"
            label={t('currency')}
            options={toOptions(COMMON_CURRENCIES, String)}
            disabled={readOnly}
          />
        </FieldRow>
        {profileForm.isDirty && <FormFooter form={profileForm} />}
      </Card>
    </ReadingColumn>
  );
}
