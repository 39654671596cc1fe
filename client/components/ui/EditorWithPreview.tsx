import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useLayout } from '@/shared/theme';
import { Card } from './Card';
import { Row } from './Flex';
import { HtmlPreview } from './HtmlPreview';
import { QueryView, type ViewableQuery } from './QueryView';
import { ScrollArea } from './Screen';

/** Settings beside the page that the server renders from them, or above it on a narrow screen. */
export function EditorWithPreview({
  preview,
  children,
}: {
  preview: ViewableQuery<string>;
  children: ReactNode;
}) {
  const t = useCommonStrings();
  const { isWide } = useLayout();
  const previewCard = (
    <Card title={t('preview')} style={isWide ? styles.beside : styles.below}>
      <QueryView query={preview}>
        {(html) => <HtmlPreview html={html} title={t('preview')} />}
      </QueryView>
    </Card>
  );
  return (
    <Row flex={1} gap="lg" align="stretch">
      <ScrollArea>
        {children}
        {!isWide && previewCard}
      </ScrollArea>
      {isWide && previewCard}
    </Row>
  );
}

const styles = StyleSheet.create({ beside: { width: '48%' }, below: { height: 600 } });
