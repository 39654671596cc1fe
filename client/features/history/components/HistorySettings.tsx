import { HISTORY_ENTITIES, type HistoryEntity } from '@loquat/domain/history/history.api';
import { useState } from 'react';
import { Card, FilterChips, toOptions } from '@/components/ui';
import { useHistoryStrings } from '../locales';
import { HistoryList } from './HistoryList';

export function HistorySettings() {
  const t = useHistoryStrings();
  const [entity, setEntity] = useState<HistoryEntity>();
  return (
    <Card flex={1}>
      <FilterChips
        label={t('history')}
        options={toOptions(HISTORY_ENTITIES, t)}
        value={entity}
        onChange={setEntity}
      />
      <HistoryList entity={entity} />
    </Card>
  );
}
