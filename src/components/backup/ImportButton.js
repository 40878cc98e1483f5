import { useTranslation } from 'react-i18next';

import { FolderRestore } from './FolderRestore';
import { useImport } from './useImport';
import { Button } from '../controls/Button';

/** Offered on an empty notebook. */
export function ImportButton() {
  const { t } = useTranslation();
  return (
    <>
      <Button look="quiet" label={t('import.title')} onPress={useImport()} />
      <FolderRestore control={(props) => <Button look="quiet" {...props} />} />
    </>
  );
}
