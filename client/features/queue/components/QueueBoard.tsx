import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ChipGroup, Row } from '@/components/ui';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useQueueStrings } from '../locales';
import { QueueLane, type QueueLaneProps } from './QueueLane';

/** The window widths from which one, two and three lanes fit side by side. */
const LANE_BREAKPOINTS = [0, 760, 1280];

function splitEvenly<Lane>(lanes: Lane[], maxPageSize: number): Lane[][] {
  const pageCount = Math.ceil(lanes.length / maxPageSize);
  const pageSize = Math.ceil(lanes.length / pageCount);
  return Array.from({ length: pageCount }, (_, index) =>
    lanes.slice(index * pageSize, (index + 1) * pageSize),
  );
}

function formatLaneLabel({ doctor, tickets }: QueueLaneProps): string {
  return `${doctor.name} (${tickets.filter(({ status }) => status === 'waiting').length})`;
}

/** Full-height lanes that scroll on their own. Those that do not fit are behind tabs. */
export function QueueBoard({ lanes }: { lanes: QueueLaneProps[] }) {
  const t = useQueueStrings();
  const { width } = useWindowDimensions();
  const [chosenIndex, setChosenIndex] = useState(0);
  const pages = splitEvenly(lanes, LANE_BREAKPOINTS.filter((minWidth) => width >= minWidth).length);
  const pageIndex = Math.min(chosenIndex, pages.length - 1);
  const tabs = pages.map((page, index) => ({
    value: index,
    label: joinDetails(...page.map(formatLaneLabel)),
  }));

  return (
    <>
      {tabs.length > 1 && (
        <ScrollView horizontal style={styles.tabs}>
          <ChipGroup
            isTabs
            label={t('title')}
            options={tabs}
            value={pageIndex}
            onChange={setChosenIndex}
          />
        </ScrollView>
      )}
      <Row flex={1} gap="lg" align="stretch">
        {pages[pageIndex]?.map((lane) => (
          <QueueLane key={lane.doctor.id} {...lane} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tabs: { flexGrow: 0, flexShrink: 0 } });
