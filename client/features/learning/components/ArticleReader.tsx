import { articleApi, type Article } from '@loquat/domain/learning/article.api';
import { useState } from 'react';
import { AppText, Button, ConfirmWriteDialog, ReadingColumn, Row } from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { ArticleDialog } from './ArticleDialog';

export function ArticleReader({ article, canEdit }: { article: Article; canEdit: boolean }) {
  const common = useCommonStrings();
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const onClose = () => setDialog(undefined);
  return (
    <ReadingColumn>
      <AppText variant="title" role="heading" aria-level={2}>
        {article.title}
      </AppText>
      {article.body.split(/\n{2,}/).map((paragraph, index) => (
        <AppText key={index} variant="reading" selectable>
          {paragraph}
        </AppText>
      ))}
      {canEdit && (
        <Row>
          <Button
            needsServer
            icon="edit-2"
            label={common('edit')}
            onPress={() => setDialog('edit')}
          />
          <Button
            variant="danger"
            needsServer
            label={common('delete')}
            onPress={() => setDialog('delete')}
          />
        </Row>
      )}
      {dialog === 'edit' && <ArticleDialog article={article} onClose={onClose} />}
      {dialog === 'delete' && (
        <ConfirmWriteDialog
          title={common('removeNamed', { name: article.title })}
          confirmLabel={common('delete')}
          endpoint={articleApi.delete}
          input={{ id: article.id }}
          onClose={onClose}
        />
      )}
    </ReadingColumn>
  );
}
