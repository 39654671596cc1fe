import { calculateAmount } from '@loquat/domain/common/decimal';
import type { VisitDraft } from '@loquat/domain/visits/draft';
import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import {
  ActionMenu,
  AppText,
  Badge,
  Button,
  Column,
  IconButton,
  ListRow,
  Money,
  SectionHeader,
} from '@/components/ui';
import { useServices } from '@/features/storefront/services/storefront.service';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useVisitStrings } from '../locales';
import { editDraft } from '../services/draft.service';

type Charges = VisitDraft['charges'];

/** `amount` is undefined for a service that has been deleted, which is then not charged. */
export function usePricedCharges(charges: Charges) {
  const services = useServices().data?.items;
  return charges.map((charge) => {
    const price = services ? services.find(({ id }) => id === charge.serviceId)?.price : '0';
    return { ...charge, amount: price && calculateAmount(charge.qty, price) };
  });
}

function changeQuantity(
  charges: Charges,
  serviceId: string,
  title: string,
  change: number,
): Charges {
  const withService = charges.some((charge) => charge.serviceId === serviceId)
    ? charges
    : [...charges, { serviceId, title, qty: 0 }];
  return withService
    .map((charge) =>
      charge.serviceId === serviceId ? { ...charge, qty: charge.qty + change } : charge,
    )
    .filter((charge) => charge.qty > 0);
}

export function ChargeList({ visit, charges }: { visit: VisitDetail; charges: Charges }) {
  const t = useVisitStrings();
  const common = useCommonStrings();
  const services = useServices().data?.items;
  const pricedCharges = usePricedCharges(charges);
  const changeCharge = (serviceId: string, title: string, change: number) =>
    editDraft(visit, (draft) => ({
      charges: changeQuantity(draft.charges, serviceId, title, change),
    }));

  return (
    <Column>
      <SectionHeader title={t('services')}>
        <ActionMenu
          actions={
            services?.map(({ id, title }) => ({
              label: title,
              onPress: () => changeCharge(id, title, 1),
            })) ?? []
          }
          renderTrigger={(openMenu) => (
            <Button variant="bare" icon="plus" label={common('add')} onPress={openMenu} />
          )}
        />
      </SectionHeader>
      {services?.length === 0 && <AppText variant="caption">{t('noServices')}</AppText>}
      {pricedCharges.map(({ serviceId, title, qty, amount }) => (
        <ListRow key={serviceId} isProse title={qty > 1 ? `${title} × ${qty}` : title}>
          {amount ? <Money value={amount} /> : <Badge tone="error" label={t('serviceGone')} />}
          <IconButton
            icon="minus"
            label={common('decrease', { name: title })}
            onPress={() => changeCharge(serviceId, title, -1)}
          />
        </ListRow>
      ))}
    </Column>
  );
}
