import { useEffect, type ReactNode, type Ref } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import { SPACE, type SpaceName } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useLayout } from '@/shared/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { getViewableData, QueryView, type ViewableQuery } from './QueryView';

interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  leading?: ReactNode;
  /** Shown beside the title. */
  badges?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  leading,
  badges,
  actions,
  children,
}: ScreenProps) {
  const t = useCommonStrings();
  const { isPhone } = useLayout();
  return (
    <Column flex={1} gap="md" style={{ padding: isPhone ? SPACE.md : SPACE.xl }}>
      <Row wrap gap="md">
        <Row gap="md" style={styles.bounded}>
          {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
          {leading}
          <Column style={styles.bounded}>
            <AppText variant="title" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && <AppText variant="caption">{subtitle || ' '}</AppText>}
          </Column>
        </Row>
        {badges}
        <Row
          wrap
          gap={isPhone ? 'sm' : 'md'}
          justify="flex-end"
          style={[styles.bounded, styles.actions]}
        >
          {actions}
        </Row>
      </Row>
      {children}
    </Column>
  );
}

interface QueryScreenProps<Data> extends Pick<ScreenProps, 'title' | 'onBack'> {
  query: ViewableQuery<Data>;
  /** Renders its own Screen. */
  children: (data: Data) => ReactNode;
}

/** A screen of one record, which still has a title and a way back while it loads or fails. */
export function QueryScreen<Data>({ query, children, ...props }: QueryScreenProps<Data>) {
  const data = getViewableData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...props}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}

interface ScrollAreaProps {
  children: ReactNode;
  gap?: SpaceName;
  ref?: Ref<ScrollView>;
}

export function ScrollArea({ children, gap = 'md', ref }: ScrollAreaProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={{ flexGrow: 1, gap: SPACE[gap] }}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling column that is no wider than a form or a paragraph reads well. */
export function ReadingColumn({ children }: { children: ReactNode }) {
  return (
    <ScrollArea>
      <Column gap="lg" style={styles.readingColumn}>
        {children}
      </Column>
    </ScrollArea>
  );
}

interface SplitScreenProps extends Omit<ScreenProps, 'onBack'> {
  list: ReactNode;
  hasSelection: boolean;
  onClearSelection: () => void;
}

/** A list beside the chosen record. A narrow screen shows one of the two at a time. */
export function SplitScreen({
  list,
  hasSelection,
  onClearSelection,
  children,
  actions,
  ...props
}: SplitScreenProps) {
  const { isWide } = useLayout();
  const showsOnlyRecord = hasSelection && !isWide;

  useEffect(() => {
    if (!showsOnlyRecord || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClearSelection();
      return true;
    });
    return () => listener.remove();
  }, [showsOnlyRecord, onClearSelection]);

  return (
    <Screen
      {...props}
      actions={!showsOnlyRecord && actions}
      onBack={showsOnlyRecord ? onClearSelection : undefined}
    >
      <Row flex={1} gap="lg" align="stretch">
        <Column
          gap="md"
          style={[isWide ? styles.listPane : styles.fill, showsOnlyRecord && styles.hidden]}
        >
          {list}
        </Column>
        {(isWide || hasSelection) && <Column flex={1}>{children}</Column>}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bounded: { flexShrink: 1, maxWidth: '100%' },
  actions: { flexGrow: 1 },
  fill: { flex: 1 },
  readingColumn: { maxWidth: 720 },
  listPane: { width: 316 },
  hidden: { display: 'none' },
});
