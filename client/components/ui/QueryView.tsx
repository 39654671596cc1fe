import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useIsOffline } from '@/shared/offline/connectivity';
import { createStyles } from '@/shared/theme';
import { AppText } from './AppText';
import { Tile } from './Badge';
import { Button, type Action } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { FailureNotice } from './Notice';

export interface EmptyHintProps {
  icon: IconName;
  text: string;
  action?: Action | false;
}

export function EmptyHint({ icon, text, action }: EmptyHintProps) {
  return (
    <Column gap="md" align="center" justify="center" style={useStyles().empty}>
      <Tile icon={icon} />
      <AppText color="secondary" align="center">
        {text}
      </AppText>
      {action && <Button {...action} />}
    </Column>
  );
}

export type ViewableQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & {
  refetch: () => Promise<unknown>;
};

interface QueryViewProps<Data> {
  query: ViewableQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Loaded data outlasts a failed refresh. Only a refusal, as for a deleted record, hides it. */
export function getViewableData<Data>({ data, error }: ViewableQuery<Data>): Data | undefined {
  return error && !error.isRetryable ? undefined : data;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const t = useCommonStrings();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const data = getViewableData(query);
  const { error } = query;

  if (data !== undefined) return children(data);
  if (isOffline) return <EmptyHint icon="wifi-off" text={t('notCached')} />;
  if (error) {
    return (
      <FailureNotice error={error}>
        <Button label={t('retry')} onPress={query.refetch} />
      </FailureNotice>
    );
  }
  return (
    <Column gap="sm" role="progressbar" aria-label={t('loading')}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.placeholder, { opacity }]} />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  empty: { flexGrow: 1, padding: SPACE.xl },
  placeholder: { height: 52, borderRadius: CORNER.control, backgroundColor: colors.divider },
}));
