import { staffApi } from '@loquat/domain/staff/staff.api';
import { useState } from 'react';
import { Button, ChipGroup, Field, Notice } from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useStaffStrings } from '../locales';
import { useDoctors } from '../services/staff.service';
import { InviteDialog } from './StaffDialogs';

export function NoDoctorsNotice() {
  const t = useStaffStrings();
  const { staff, isAllowed } = useStaffSession();
  const [isInviting, setIsInviting] = useState(false);
  const update = useApiMutation(staffApi.update);
  return (
    <Notice text={t('noDoctors')}>
      {isAllowed('administerClinic') && (
        <>
          <Button
            needsServer
            label={t('alsoDoctor')}
            busy={update.isPending}
            onPress={() =>
              update.run({ id: staff.id, extraRoles: [...staff.extraRoles, 'doctor'] })
            }
          />
          <Button needsServer label={t('invite')} onPress={() => setIsInviting(true)} />
        </>
      )}
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Notice>
  );
}

interface DoctorChipsProps {
  value: string | null | undefined;
  onChange: (doctorId: string) => void;
  error?: string;
}

export function DoctorChips({ value, onChange, error }: DoctorChipsProps) {
  const common = useCommonStrings();
  const doctors = useDoctors();
  if (doctors?.length === 0) return <NoDoctorsNotice />;
  const options = doctors?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <Field label={common('doctor')} error={error}>
      <ChipGroup
        label={common('doctor')}
        options={options}
        value={value ?? undefined}
        onChange={onChange}
      />
    </Field>
  );
}
