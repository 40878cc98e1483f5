import { useTranslation } from 'react-i18next';

import { usePages } from '../../components/data/usePages';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';

export function History() {
  const { t } = useTranslation();
  const pages = usePages('readHistory');
  return (
    <ItemList
      {...pages}
      empty={
        <Message
          icon="history"
          title={t('upcoming.noReviews')}
          detail={t('upcoming.noReviewsDetail')}
        />
      }
    />
  );
}
