import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Findings } from './Findings';
import { ScopeBar } from './ScopeBar';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';
import { useOpenPaper } from '../../components/items/useOpenPaper';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';

/** @import { Scope } from '../../notebook/stats/readStats' */

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const openPaper = useOpenPaper();
  const today = useToday();
  const task = useTask();
  const [scope, setScope] = useState(/** @type {Scope} */ ({ days: 30 }));
  const isEmpty = useRead('readFirstDay') === null;
  const stats = useRead('readStats', scope, today);

  const buildPaper = async () => openPaper(await notebook.readWeakestIds(scope, today));

  return (
    <Screen
      isTab
      title={t('tabs.Stats')}
      action={<SettingsButton />}
      footer={
        stats?.hasWeakItems && (
          <>
            <Notice message={task.error} />
            <Button look="main" label={t('stats.paper')} onPress={() => task.run(buildPaper)} />
          </>
        )
      }
    >
      {isEmpty ? (
        <Message
          icon="chart-box-outline"
          title={t('stats.empty')}
          detail={t('stats.emptyDetail')}
          action={{ label: t('common.addMistake'), onPress: () => navigation.navigate('Add') }}
        />
      ) : (
        <>
          <ScopeBar scope={scope} onChange={setScope} />
          <ScrollView tabIndex={0}>{stats && <Findings stats={stats} />}</ScrollView>
        </>
      )}
    </Screen>
  );
}
