import { historyApi, type HistoryEntity } from '@loquat/domain/history/history.api';
import { StyleSheet } from 'react-native';
import { AppText, Badge, getId, ListRow, QueryList } from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { useApiPages } from '@/shared/api/useApiQuery';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { describeChanges } from '../describeChanges';
import { useHistoryStrings } from '../locales';

export function HistoryList(filters: { patientId?: string; entity?: HistoryEntity }) {
  const t = useHistoryStrings();
  const { language, formatDay } = useFormat();
  const history = useApiPages(historyApi.list, filters);
  return (
    <QueryList
      query={history}
      getKey={getId}
      empty={{ icon: 'clock', text: t('empty') }}
      renderRow={(entry) => (
        <>
          <ListRow
            title={joinDetails(t(entry.entity), entry.subjectName)}
            subtitle={joinDetails(formatDay(entry.at, 'dateTime'), entry.actorName ?? t('noActor'))}
          >
            <Badge
              tone={entry.before ? 'info' : 'success'}
              label={t(entry.before ? 'changed' : 'created')}
            />
          </ListRow>
          <AppText selectable style={styles.changes}>
            {describeChanges(entry, language).join('\n')}
          </AppText>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ changes: { marginBottom: SPACE.md } });
