import { displayApi, type DisplayLane } from '@loquat/domain/queue/display.api';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyHint,
  FailureNotice,
  IconButton,
  Logo,
  Panel,
  Row,
  Screen,
  ScrollArea,
} from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { RequestFailure } from '@/shared/api/RequestFailure';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useIsOffline } from '@/shared/offline/connectivity';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useQueueStrings } from '../locales';

const DISPLAY_POLL_INTERVAL_MS = 2000;
const UPCOMING_COUNT = 4;
const OFFLINE_FAILURE = new RequestFailure('UNREACHABLE');

function useScreenAwake() {
  useEffect(() => {
    // A browser may refuse the wake lock, and the display works without it.
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  }, []);
}

function TicketLine({ title, tickets }: { title: string; tickets: DisplayLane['waiting'] }) {
  if (tickets.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText variant="section" color="secondary">
        {title}
      </AppText>
      <Row wrap style={styles.ticketLine}>
        {tickets.map(({ number, maskedName }) => (
          <AppText key={number} variant="title" style={styles.ticket}>
            {number} {maskedName}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function LaneCard({ lane }: { lane: DisplayLane }) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) / 4;
  const [latestCalled, ...earlierCalled] = lane.called;
  const current = latestCalled ?? lane.inConsultation.at(-1);
  const idleText = t(current ? 'inConsultation' : 'pleaseWait');
  return (
    <Card basis={fontSize * 2} gap="lg" role="region" aria-label={lane.doctorName}>
      <AppText variant="title" align="center" style={styles.ticket}>
        {common('doctorName', { name: lane.doctorName })}
      </AppText>
      <Panel>
        <Column flex={1} align="center">
          <AppText variant="title" color={latestCalled ? 'coral' : 'onPanelSecondary'}>
            {latestCalled ? t('pleaseEnter') : idleText}
          </AppText>
          <AppText
            variant="display"
            color="onPanel"
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {current?.number ?? '–'}
          </AppText>
          <AppText variant="display" color="onPanel" align="center">
            {current?.maskedName ?? ' '}
          </AppText>
        </Column>
      </Panel>
      <TicketLine title={t('called')} tickets={earlierCalled} />
      <TicketLine title={t('next')} tickets={lane.waiting.slice(0, UPCOMING_COUNT)} />
    </Card>
  );
}

export function DisplayScreen() {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const isOffline = useIsOffline();
  const { key } = useLocalSearchParams<{ key: string }>();
  const { data, error } = useApiQuery(
    displayApi.getBoard,
    { key },
    { refetchInterval: DISPLAY_POLL_INTERVAL_MS, skipOfflineCache: true },
  );
  const [isSoundOn, setIsSoundOn] = useState(false);
  useAnnouncements(data?.lanes, isSoundOn);
  useScreenAwake();

  const isRevoked = error?.code === 'NOT_FOUND';
  const lanes = isRevoked ? [] : (data?.lanes ?? []);
  return (
    <Screen
      title={data?.clinicName ?? t('display')}
      leading={<Logo />}
      actions={
        <>
          <Button
            icon={isSoundOn ? 'volume-2' : 'volume-x'}
            label={t(isSoundOn ? 'soundOff' : 'soundOn')}
            onPress={() => setIsSoundOn(!isSoundOn)}
          />
          <IconButton icon="x" label={common('close')} onPress={() => router.replace('/')} />
        </>
      }
    >
      {isOffline && <FailureNotice error={OFFLINE_FAILURE} />}
      <ScrollArea>
        {lanes.length === 0 && (
          <EmptyHint icon="monitor" text={t(isRevoked ? 'displayRevoked' : 'pleaseWait')} />
        )}
        <Row wrap gap="xl" align="stretch">
          {lanes.map((lane) => (
            <LaneCard key={lane.doctorId} lane={lane} />
          ))}
        </Row>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ticketLine: { columnGap: SPACE.xxl },
  ticket: { fontSize: 36, lineHeight: 48 },
});
