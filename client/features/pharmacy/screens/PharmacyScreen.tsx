import { exportApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { router } from 'expo-router';
import { Button, ChipGroup, Screen, toOptions } from '@/components/ui';
import { useExport } from '@/features/spreadsheets/services/spreadsheet.service';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice } from '@/shared/useRouteParam';
import { ExpiryTab } from '../components/ExpiryTab';
import { InventoryTab } from '../components/InventoryTab';
import { MovementsTab } from '../components/MovementsTab';
import { ReorderTab } from '../components/ReorderTab';
import { StocktakeTab } from '../components/StocktakeTab';
import { usePharmacyStrings } from '../locales';

const TAB_COMPONENTS = {
  inventory: InventoryTab,
  expiry: ExpiryTab,
  stocktake: StocktakeTab,
  movements: MovementsTab,
  reorder: ReorderTab,
};
const TAB_NAMES = Object.keys(TAB_COMPONENTS) as (keyof typeof TAB_COMPONENTS)[];

export function PharmacyScreen() {
  const t = usePharmacyStrings();
  const canManage = useStaffSession().isAllowed('manageStock');
  const tabs = TAB_NAMES.filter((name) => name !== 'stocktake' || canManage);
  const [tab = 'inventory', setTab] = useRouteChoice('tab', tabs);
  const exportAction = useExport(
    tab === 'expiry' ? exportApi.expiry : exportApi.inventory,
    {},
    t(tab),
  );
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <Screen
      title={t('title')}
      actions={
        canManage && (
          <>
            {(tab === 'inventory' || tab === 'expiry') && <Button {...exportAction} />}
            <Button
              needsServer
              icon="upload"
              label={t('import')}
              onPress={() => router.navigate('/pharmacy/import')}
            />
            <Button
              variant="main"
              icon="plus"
              label={t('stockIn')}
              onPress={() => router.navigate('/pharmacy/stock-in')}
            />
          </>
        )
      }
    >
      <ChipGroup
        isTabs
        label={t('title')}
        options={toOptions(tabs, t)}
        value={tab}
        onChange={setTab}
      />
      <TabContent />
    </Screen>
  );
}
