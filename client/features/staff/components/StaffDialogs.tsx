import { shiftDay } from '@loquat/domain/common/days';
import { ROLES } from '@loquat/domain/staff/permissions';
import { staffApi, type Staff } from '@loquat/domain/staff/staff.api';
import { useWatch } from 'react-hook-form';
import {
  FormChoice,
  FormDialog,
  FormMultiChoice,
  FormSwitch,
  FormText,
  toOptions,
} from '@/components/ui';
import { ExistingBookingsNotice } from '@/features/appointments/components/ExistingBookingsNotice';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useStaffStrings } from '../locales';

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const t = useStaffStrings();
  const common = useCommonStrings();
  const form = useApiForm(staffApi.invite, {
    defaultValues: { name: '', phone: '', role: 'doctor', extraRoles: [] },
    onSuccess: onClose,
  });
  const { control } = form;
  const roles = toOptions(ROLES, t);
  return (
    <FormDialog title={t('inviteTitle')} submitLabel={t('invite')} form={form} onClose={onClose}>
      <FormText control={control} name="name" label={common('name')} autoFocus />
      <FormText
        control={control}
        name="phone"
        label={common('phone')}
        hint={t('inviteHint')}
        inputMode="tel"
      />
      <FormChoice control={control} name="role" label={t('role')} options={roles} />
      <FormMultiChoice
        control={control}
        name="extraRoles"
        label={t('extraRoles')}
        options={roles}
      />
    </FormDialog>
  );
}

export function EditStaffDialog({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const t = useStaffStrings();
  const common = useCommonStrings();
  const form = useApiForm(staffApi.update, { defaultValues: staff, onSuccess: onClose });
  const { control } = form;
  const isActive = useWatch({ control, name: 'active' });
  const { today } = useStaffSession();
  const roles = toOptions(ROLES, t);
  return (
    <FormDialog title={staff.name} form={form} onClose={onClose}>
      <FormText control={control} name="name" label={common('name')} />
      <FormChoice control={control} name="role" label={t('role')} options={roles} />
      <FormMultiChoice
        control={control}
        name="extraRoles"
        label={t('extraRoles')}
        options={roles}
      />
      <FormSwitch control={control} name="active" label={t('active')} hint={t('activeHint')} />
      {!isActive && (
        <ExistingBookingsNotice
          doctorId={staff.id}
          period={{ from: today, to: shiftDay(today, 30) }}
        />
      )}
    </FormDialog>
  );
}
