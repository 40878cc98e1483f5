import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../components/data/useRead';
import { useLastPresent } from '../../components/hooks/useLastPresent';
import { describeError } from '../../components/language/describeError';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { LIMITS } from '../../notebook/limits';
import { designOf, faultInCount, newDesign } from '../../notebook/print/design';

/** @type {() => typeof import('./Builder').Builder} Its sortable list would slow the app's start. */
const loadBuilder = () => require('./Builder').Builder;

/**
 * A new exam paper of the chosen items, or a past one.
 * @param {ScreenProps<'Paper'>} props
 */
export function PaperScreen({ route: { params } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pastId = 'paperId' in params ? params.paperId : null;
  const past = useLastPresent(useRead('readPaper', pastId));
  const first = 'itemIds' in params ? newDesign(params.itemIds) : past && designOf(past);

  if (!first || first.itemIds.length > LIMITS.paperItems) {
    return (
      <Screen title={t('paper.title')}>
        {first && (
          <Message
            icon="file-document-alert-outline"
            title={t('paper.tooMany')}
            detail={describeError(t, faultInCount(first.itemIds.length)) ?? ''}
            action={{ label: t('paper.choose'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }
  const Builder = loadBuilder();
  return <Builder first={first} pastId={pastId} />;
}
