import type { CatalogItem } from '@loquat/domain/pharmacy/item.api';
import type { LineReview } from '@loquat/domain/prescriptions/draftReview';
import { useCallback, useRef } from 'react';
import { StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import {
  AppText,
  Card,
  Column,
  EmptyHint,
  FieldRow,
  QueryView,
  ScrollArea,
  useMeasuredWidth,
} from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { ItemSearch } from '@/features/pharmacy/components/ItemSearch';
import { useFormat } from '@/shared/i18n/useFormat';
import { memoByValue } from '@/shared/memoByValue';
import { useLayout } from '@/shared/theme';
import { getPrescriptionType } from '../draftEdits';
import { useLineStatusFormat } from '../hooks/useLineStatusFormat';
import type { PrescriptionEditorState } from '../hooks/usePrescriptionEditor';
import { usePrescriptionStrings } from '../locales';
import { HerbalFields } from './HerbalFields';
import { HerbTile, WesternLine, type LineProps } from './PrescriptionLines';
import { PrescriptionToolbar } from './PrescriptionToolbar';

const MIN_HERB_TILE_WIDTH = 160;

interface LineCellProps extends Pick<LineProps, 'autoFocus' | 'onEdit' | 'onSubmit'> {
  review: LineReview;
  isHerbal: boolean;
  columnCount: number;
  showsProblems: boolean;
}

/** Each keystroke reviews every line anew, so props are compared by value. */
const LineCell = memoByValue(function LineCell({
  review,
  isHerbal,
  columnCount,
  showsProblems,
  ...props
}: LineCellProps) {
  const formatLineStatus = useLineStatusFormat(showsProblems);
  const Line = isHerbal ? HerbTile : WesternLine;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Line line={review.line} {...formatLineStatus(review)} {...props} />
    </View>
  );
});

interface PrescriptionEditorProps {
  editor: PrescriptionEditorState;
  /** Edits one prescription, and offers only items of its type. */
  isSingle?: boolean;
}

export function PrescriptionEditor({ editor, isSingle }: PrescriptionEditorProps) {
  const t = usePrescriptionStrings();
  const { formatMoney } = useFormat();
  const { isWide } = useLayout();
  const [width, measureWidth] = useMeasuredWidth(MIN_HERB_TILE_WIDTH * 3);
  const searchRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const focusSearch = useCallback(() => searchRef.current?.focus(), []);
  const scrollToEnd = useCallback(() => scrollRef.current?.scrollToEnd({ animated: false }), []);

  const { active } = editor;
  const activeType = active?.draft.type;
  const isHerbal = activeType === 'herbal';
  const columnCount = isHerbal ? Math.max(1, Math.floor(width / MIN_HERB_TILE_WIDTH)) : 1;
  const isOfActiveType = useCallback(
    (item: CatalogItem) => getPrescriptionType(item) === activeType,
    [activeType],
  );

  const body = (
    <QueryView query={editor.catalog}>
      {({ items }) => (
        <>
          <View onLayout={measureWidth} style={styles.grid}>
            {active?.lines.map((review) => (
              <LineCell
                key={review.line.key}
                review={review}
                isHerbal={isHerbal}
                columnCount={columnCount}
                showsProblems={editor.showsProblems}
                autoFocus={review.line.key === editor.newLineKey}
                onEdit={editor.editLine}
                onSubmit={focusSearch}
              />
            ))}
          </View>
          <ItemSearch
            ref={searchRef}
            items={isSingle ? items.filter(isOfActiveType) : items}
            isPreferred={isOfActiveType}
            hint={isWide ? t('keyboardHint') : undefined}
            onSelect={editor.addItem}
            onResultsLayout={scrollToEnd}
          />
          {!active && <EmptyHint icon="edit-3" text={t('noPrescription')} />}
        </>
      )}
    </QueryView>
  );

  const scrollsInside = isWide || isSingle;
  return (
    <Card flex={scrollsInside ? 1 : undefined} role="region" aria-label={t('prescriptions')}>
      {!isSingle && <PrescriptionToolbar editor={editor} />}
      {scrollsInside ? (
        <ScrollArea ref={scrollRef} gap="xs">
          {body}
        </ScrollArea>
      ) : (
        <Column gap="xs">{body}</Column>
      )}
      {active && (
        <FieldRow align="flex-end" justify="flex-end">
          {isHerbal && <HerbalFields draft={active.draft} onChange={editor.saveDraft} />}
          <AppText variant="section" style={styles.total}>
            {formatMoney(active.total)}
          </AppText>
        </FieldRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  total: { paddingVertical: SPACE.md },
  cell: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
