import { formatQuantity } from '@loquat/domain/common/formatting';
import { searchRows } from '@loquat/domain/common/search';
import type { CatalogItem } from '@loquat/domain/pharmacy/item.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { memo, useState, type Ref } from 'react';
import { Pressable, View, type TextInput } from 'react-native';
import { AppText, Column, SearchField } from '@/components/ui';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { createStyles } from '@/shared/theme';
import { usePharmacyStrings } from '../locales';

const RESULT_COUNT = 6;
const ARROW_STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

interface ItemSearchProps {
  items: CatalogItem[];
  onSelect: (item: CatalogItem) => void;
  /** Decides between equally good matches. */
  isPreferred?: (item: CatalogItem) => boolean;
  onQueryChange?: (query: string) => void;
  onResultsLayout?: () => void;
  hint?: string;
  ref?: Ref<TextInput>;
}

/** Searches the catalog on the device. Enter picks the highlighted result. */
export const ItemSearch = memo(function ItemSearch({
  items,
  onSelect,
  isPreferred,
  onQueryChange,
  onResultsLayout,
  hint,
  ref,
}: ItemSearchProps) {
  const t = usePharmacyStrings();
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const [query, setQuery] = useState('');
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const results = searchRows(items, query, isPreferred).slice(0, RESULT_COUNT);

  function changeQuery(text: string) {
    setQuery(text);
    onQueryChange?.(text);
    setHighlightedIndex(0);
  }

  function selectItem(item: CatalogItem | undefined) {
    if (!item) return;
    changeQuery('');
    onSelect(item);
  }

  function moveHighlight(key: string) {
    const step = ARROW_STEPS[key];
    if (step && results[highlightedIndex + step]) setHighlightedIndex(highlightedIndex + step);
  }

  return (
    <Column gap="xs">
      <SearchField
        ref={ref}
        label={t('searchItems')}
        suffix={hint}
        value={query}
        blurOnSubmit={false}
        onChangeText={changeQuery}
        onKeyPress={(event) => moveHighlight(event.nativeEvent.key)}
        onSubmitEditing={() => selectItem(results[highlightedIndex])}
      />
      {query.trim() !== '' && (
        <View onLayout={onResultsLayout} style={styles.results}>
          {results.length === 0 && (
            <View style={styles.result}>
              <AppText color="secondary">{t('noMatches')}</AppText>
            </View>
          )}
          {results.map((item, index) => (
            <Pressable
              key={index}
              role="button"
              onPress={() => selectItem(item)}
              style={({ pressed }) => [
                styles.result,
                (pressed || index === highlightedIndex) && styles.highlighted,
              ]}
            >
              <AppText variant="strong">{formatItemLabel(item)}</AppText>
              <AppText
                variant="caption"
                align="right"
                color={item.usableQty === '0' ? 'error' : undefined}
              >
                {joinDetails(
                  formatQuantity(item.usableQty, item.unit),
                  `${formatMoney(item.price)}/${item.unit}`,
                )}
              </AppText>
            </Pressable>
          ))}
        </View>
      )}
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  results: {
    overflow: 'hidden',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
  },
  highlighted: { backgroundColor: colors.tint },
}));
