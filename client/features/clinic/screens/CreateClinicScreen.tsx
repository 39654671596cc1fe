import type { Invite } from '@loquat/domain/auth/auth.api';
import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { staffApi } from '@loquat/domain/staff/staff.api';
import { getCalendars } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useController } from 'react-hook-form';
import {
  Button,
  Card,
  CheckboxRow,
  FailureNotice,
  FieldRow,
  FormText,
  ListRow,
  SubmitButton,
} from '@/components/ui';
import { EntryLayout } from '@/features/auth/components/EntryLayout';
import { useAuthStrings } from '@/features/auth/locales';
import { signOut, useSessionSync } from '@/features/auth/services/session.service';
import { useRoleFormat, useStaffStrings } from '@/features/staff/locales';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useSessionStore } from '@/shared/session/sessionStore';
import { LocationButton } from '../components/LocationButton';
import { RegionFields } from '../components/RegionFields';
import { useClinicStrings } from '../locales';

function InviteRow({ invite }: { invite: Invite }) {
  const t = useClinicStrings();
  const formatRoles = useRoleFormat();
  const acceptance = useApiMutation(staffApi.acceptInvite);
  return (
    <ListRow title={invite.clinicName} subtitle={formatRoles(invite)}>
      <Button
        variant="primary"
        label={t('accept')}
        busy={acceptance.isPending}
        onPress={() => acceptance.run({ id: invite.id })}
      />
    </ListRow>
  );
}

function ClinicForm() {
  const t = useClinicStrings();
  const authStrings = useAuthStrings();
  const staffStrings = useStaffStrings();
  // The refreshed session has a staff record, which redirects to the dashboard.
  useSessionSync();
  const timeZone = getCalendars()[0]?.timeZone ?? 'Asia/Shanghai';
  const form = useApiForm(clinicApi.create, {
    defaultValues: {
      name: '',
      ownerName: '',
      province: '',
      city: '',
      timeZone,
      extraRoles: ['doctor'],
    },
  });
  const { control } = form;
  const extraRoles = useController({ control, name: 'extraRoles' }).field;

  function setLocation(lat: number, lng: number) {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
  }

  return (
    <Card
      title={t('createClinic')}
      action={<Button variant="bare" label={authStrings('signOut')} onPress={signOut} />}
    >
      <FieldRow>
        <FormText basis={180} control={control} name="name" label={t('clinicName')} />
        <FormText basis={180} control={control} name="ownerName" label={t('ownerName')} />
      </FieldRow>
      <RegionFields control={control} />
      <FormText control={control} name="address" label={t('address')} />
      <LocationButton onLocate={setLocation} />
      <CheckboxRow
        label={staffStrings('alsoDoctor')}
        value={Boolean(extraRoles.value?.length)}
        onChange={(isDoctor) => extraRoles.onChange(isDoctor ? ['doctor'] : [])}
      />
      <FailureNotice error={form.error} />
      <SubmitButton form={form} label={t('createClinic')} needsServer={false} />
    </Card>
  );
}

export function CreateClinicScreen() {
  const t = useClinicStrings();
  const session = useSessionStore((state) => state.session);
  if (!session) return <Redirect href="/sign-in" />;
  if (session.staff) return <Redirect href="/" />;
  return (
    <EntryLayout maxWidth={560}>
      {session.invites.length > 0 && (
        <Card title={t('invitations')}>
          {session.invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </Card>
      )}
      <ClinicForm />
    </EntryLayout>
  );
}
