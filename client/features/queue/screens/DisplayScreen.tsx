import { displayApi, type DisplayLane } from '@loquat/domain/queue/display.api';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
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
import { joinDetails } from '@/shared/i18n/useFormat';
import { useIsOffline } from '@/shared/offline/connectivity';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useQueueStrings } from '../locales';

const DISPLAY_POLL_INTERVAL_MS = 2000;
const UPCOMING_COUNT = 4;
const HEADER_HEIGHT = 100;
const LANE_PADDING = 150;
const OFFLINE_FAILURE = new RequestFailure('UNREACHABLE');

function useScreenAwake() {
  useEffect(() => {
    // A browser may refuse the wake lock, and the display works without it.
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  }, []);
}

/** Nobody is there to scroll, so the lanes shrink until they all fit. */
function useLaneSize(laneCount: number) {
  const { width, height } = useWindowDimensions();
  const maxColumnCount = width > height ? 4 : 2;
  const rowCount = Math.ceil(laneCount / maxColumnCount);
  const columnCount = Math.ceil(laneCount / rowCount);
  const laneWidth = (width - SPACE.xl) / columnCount - SPACE.xl;
  const laneHeight = (height - HEADER_HEIGHT) / rowCount - LANE_PADDING;
  return { laneWidth, numberSize: Math.max(40, Math.min(laneWidth / 2.6, laneHeight / 2.5)) };
}

function toTextStyle(fontSize: number) {
  return { fontSize: Math.max(16, fontSize), lineHeight: Math.max(20, fontSize * 1.2) };
}

interface TicketLineProps {
  title: string;
  tickets: DisplayLane['waiting'];
  fontSize: number;
}

function TicketLine({ title, tickets, fontSize }: TicketLineProps) {
  if (tickets.length === 0) return null;
  return (
    <Row wrap>
      <AppText variant="section" color="secondary">
        {title}
      </AppText>
      <AppText variant="title" style={toTextStyle(fontSize)}>
        {joinDetails(
          ...tickets.map(({ number, maskedName }) =>
            `${number} ${maskedName}`.replaceAll(' ', '\u00a0'),
          ),
        )}
      </AppText>
    </Row>
  );
}

function LaneCard({ lane, laneCount }: { lane: DisplayLane; laneCount: number }) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { laneWidth, numberSize } = useLaneSize(laneCount);
  const fontSize = numberSize / 5;
  const [latestCalled, ...earlierCalled] = lane.called;
  const current = latestCalled ?? lane.inConsultation.at(-1);
  const idleText = t(current ? 'inConsultation' : 'pleaseWait');
  return (
    <Card
      style={{ flexBasis: laneWidth - SPACE.sm, flexGrow: 1, flexShrink: 1 }}
      role="region"
      aria-label={lane.doctorName}
    >
      <AppText variant="title" align="center" numberOfLines={1} style={toTextStyle(fontSize)}>
        {common('doctorName', { name: lane.doctorName })}
      </AppText>
      <Panel>
        <Column flex={1} align="center">
          <AppText
            variant="title"
            align="center"
            color={latestCalled ? 'coral' : 'onPanelSecondary'}
            style={toTextStyle(numberSize / 7)}
          >
            {latestCalled ? t('pleaseEnter') : idleText}
          </AppText>
          <AppText variant="display" color="onPanel" style={toTextStyle(numberSize)}>
            {current?.number ?? '–'}
          </AppText>
          <AppText
            variant="display"
            color="onPanel"
            numberOfLines={1}
            style={toTextStyle(numberSize / 3.5)}
          >
            {current?.maskedName ?? '\u00a0'}
          </AppText>
        </Column>
      </Panel>
      <TicketLine title={t('called')} tickets={earlierCalled} fontSize={fontSize} />
      <TicketLine
        title={t('next')}
        tickets={lane.waiting.slice(0, UPCOMING_COUNT)}
        fontSize={fontSize}
      />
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
            <LaneCard key={lane.doctorId} lane={lane} laneCount={lanes.length} />
          ))}
        </Row>
      </ScrollArea>
    </Screen>
  );
}
