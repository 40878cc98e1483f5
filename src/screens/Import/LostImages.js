import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';

const MOST_NAMED = 20;

/**
 * Names the items whose images a damaged archive cannot give back.
 * @param {{ images: import('../../notebook/backup/import/openArchive').LostImage[] }} props
 */
export function LostImages({ images }) {
  const { t } = useTranslation();
  return (
    images.length > 0 && (
      <>
        <Notice message={t('import.lostImages', { count: images.length })} />
        {images.slice(0, MOST_NAMED).map(({ subject, questionText, number, keepsCrop }, n) => (
          <Text key={n} variant="caption" tone="muted">
            {t(keepsCrop ? 'import.lostPhoto' : 'import.lostImage', {
              number,
              subject,
              question: questionText.replace(/\s+/g, ' ').slice(0, 60) || t('row.photoQuestion'),
            })}
          </Text>
        ))}
        {images.length > MOST_NAMED && (
          <Text variant="caption" tone="muted">
            {t('import.lostMore', { more: images.length - MOST_NAMED })}
          </Text>
        )}
      </>
    )
  );
}
