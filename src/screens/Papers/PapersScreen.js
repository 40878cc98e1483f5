import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { useRead } from '../../components/data/useRead';
import { formatTime } from '../../components/language/dates';
import { List } from '../../components/layout/List';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { unmarkedOf } from '../../notebook/print/papers';

/** @param {{ paper: import('../../notebook/print/papers').Paper }} props */
function PaperRow({ paper }) {
  const { id, title, itemIds, format, createdAt } = paper;
  const marked = itemIds.length - unmarkedOf(paper).length;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    marked > 0
      ? t('paper.marked', { marked, all: itemIds.length })
      : t('paper.count', { count: itemIds.length }),
    t(`paper.formats.${format}`),
    formatTime(t, createdAt),
  ];
  return (
    <ListRow
      aria-label={[title, ...facts].join(', ')}
      icon="file-document-outline"
      label={title}
      detail={facts.join(' · ')}
      onPress={() => navigation.navigate('Paper', { paperId: id })}
    >
      <Icon name="chevron-right" tone="outline" />
    </ListRow>
  );
}

/** Every exam paper that has been exported, newest first. */
export function PapersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const papers = useRead('readPapers');

  return (
    <Screen title={t('papers.title')}>
      {papers?.length === 0 ? (
        <Message
          icon="file-document-multiple-outline"
          title={t('papers.empty')}
          detail={t('papers.emptyDetail')}
          action={{ label: t('paper.choose'), onPress: navigation.goBack }}
        />
      ) : (
        <List
          data={papers}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PaperRow paper={item} />}
        />
      )}
    </Screen>
  );
}
