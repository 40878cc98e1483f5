import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { useRead } from '../../components/data/useRead';
import { formatTime } from '../../components/language/dates';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';

// A new first row would otherwise be left out of sight above the top.
const NO_ANCHOR = { disabled: true };

/** @param {{ paper: import('../../notebook/print/papers').Paper }} props */
function PaperRow({ paper: { id, title, itemIds, format, createdAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    t('paper.count', { count: itemIds.length }),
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
        <FlashList
          data={papers}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={NO_ANCHOR}
          renderItem={({ item }) => <PaperRow paper={item} />}
        />
      )}
    </Screen>
  );
}
