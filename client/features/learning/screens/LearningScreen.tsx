import { ARTICLE_SECTIONS, articleApi } from '@loquat/domain/learning/article.api';
import { useState } from 'react';
import {
  Button,
  Card,
  ChipGroup,
  EmptyHint,
  getId,
  QueryList,
  SelectableRow,
  SplitScreen,
  toOptions,
  type Action,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useRouteChoice, useRouteParam } from '@/shared/useRouteParam';
import { ArticleDialog } from '../components/ArticleDialog';
import { ArticleReader } from '../components/ArticleReader';
import { useLearningStrings } from '../locales';

export function LearningScreen() {
  const t = useLearningStrings();
  const { language, formatDay } = useFormat();
  const isAdmin = useStaffSession().isAllowed('administerClinic');
  const [section = 'veteran_doctors', setSection] = useRouteChoice('section', ARTICLE_SECTIONS);
  const [selectedId, setSelectedId] = useRouteParam('id');
  const [isAdding, setIsAdding] = useState(false);
  const articles = useApiQuery(articleApi.list, { section, language });
  const selected = articles.data?.items.find(({ id }) => id === selectedId);
  const addAction: Action | false = isAdmin && {
    icon: 'plus',
    label: t('add'),
    needsServer: true,
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <SplitScreen
        title={t('title')}
        hasSelection={Boolean(selected)}
        onClearSelection={() => setSelectedId(undefined)}
        actions={
          <>
            <ChipGroup
              isTabs
              label={t('section')}
              options={toOptions(ARTICLE_SECTIONS, t)}
              value={section}
              onChange={setSection}
            />
            {addAction && <Button variant="main" {...addAction} />}
          </>
        }
        list={
          <QueryList
            query={articles}
            getKey={getId}
            empty={{ icon: 'book-open', text: t('empty'), action: addAction }}
            renderRow={({ id, title, builtIn, publishedAt }) => (
              <SelectableRow
                title={title}
                subtitle={builtIn ? t('builtIn') : formatDay(publishedAt)}
                selected={id === selectedId}
                onPress={() => setSelectedId(id)}
              />
            )}
          />
        }
      >
        <Card flex={1}>
          {selected ? (
            <ArticleReader
              key={selected.id}
              article={selected}
              canEdit={isAdmin && !selected.builtIn}
            />
          ) : (
            <EmptyHint icon="book-open" text={t('chooseOne')} />
          )}
        </Card>
      </SplitScreen>
      {isAdding && <ArticleDialog section={section} onClose={() => setIsAdding(false)} />}
    </>
  );
}
