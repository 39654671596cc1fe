import { Decimal } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import type { ExpiryRow } from '@loquat/domain/pharmacy/stock.api';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { createStyles } from '@/shared/theme';
import { usePharmacyStrings } from '../locales';

export function ForecastBar({ row }: { row: ExpiryRow }) {
  const t = usePharmacyStrings();
  const styles = useStyles();
  const { formatDay } = useFormat();
  const { today } = useStaffSession();
  const usedPercent = 100 - new Decimal(row.unusedQty).div(row.qtyOnHand).times(100).toNumber();

  function describeForecast(): string {
    if (isExpired(row.expiry, today)) return t('cannotBeUsed');
    if (row.held) return t('onHold', { reason: row.holdReason });
    if (row.usedUpOn) return t('usedUpBy', { day: formatDay(row.usedUpOn, 'short') });
    const wholeUnits = Decimal.min(Decimal.ceil(row.unusedQty), row.qtyOnHand);
    return t('leftOver', { quantity: formatQuantity(wholeUnits, row.item.unit) });
  }

  return (
    <>
      <View style={styles.track}>
        <View style={[styles.usedPart, { width: `${usedPercent}%` }]} />
      </View>
      <AppText variant="caption">{describeForecast()}</AppText>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 150,
    maxWidth: '100%',
    height: 8,
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.coral,
  },
  usedPart: { height: '100%', backgroundColor: colors.focus },
}));
