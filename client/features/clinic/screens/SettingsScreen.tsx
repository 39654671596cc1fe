import { ChipGroup, Screen, toOptions } from '@/components/ui';
import { ChannelSettings } from '@/features/channel/components/ChannelSettings';
import { HistorySettings } from '@/features/history/components/HistorySettings';
import { StaffSettings } from '@/features/staff/components/StaffSettings';
import { TemplateSettings } from '@/features/templates/components/TemplateSettings';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice } from '@/shared/useRouteParam';
import { ClinicSettings } from '../components/ClinicSettings';
import { useClinicStrings } from '../locales';

const SHARED_TABS = ['clinic', 'staff', 'template', 'channel'] as const;
const ADMIN_TABS = [...SHARED_TABS, 'history'] as const;
const TAB_COMPONENTS = {
  clinic: ClinicSettings,
  staff: StaffSettings,
  template: TemplateSettings,
  channel: ChannelSettings,
  history: HistorySettings,
};

export function SettingsScreen() {
  const t = useClinicStrings();
  const { clinic, isAllowed } = useStaffSession();
  const isAdmin = isAllowed('administerClinic');
  const tabs = isAdmin ? ADMIN_TABS : SHARED_TABS;
  const [tab = 'clinic', setTab] = useRouteChoice('tab', tabs);
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <Screen title={t('settings')} subtitle={isAdmin ? clinic.name : t('readOnly')}>
      <ChipGroup
        isTabs
        label={t('settings')}
        options={toOptions(tabs, t)}
        value={tab}
        onChange={setTab}
      />
      <TabContent />
    </Screen>
  );
}
