import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useTask } from '../../components/hooks/useTask';
import { LANGUAGES } from '../../components/language/i18n';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';

/** @param {{ language: import('../../components/language/i18n').Language | null }} props */
export function LanguageRow({ language }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useTask();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [
    { id: null, label: t('settings.deviceLanguage') },
    ...LANGUAGES.map((id) => ({ id, label: t('language.name', { lng: id }) })),
  ];

  return (
    <>
      <ListRow
        icon="translate"
        label={t('settings.language')}
        value={options.find(({ id }) => id === language)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <Notice isInset message={task.error} />
      {isChoosing && (
        <ChoiceSheet
          title={t('settings.language')}
          options={options}
          chosenId={language}
          onChoose={(id) => {
            setIsChoosing(false);
            task.run(() => notebook.changeSettings({ language: id }));
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
