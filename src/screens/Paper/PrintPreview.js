import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { OpenedImage } from '../../components/images/StoredImage';
import { List } from '../../components/layout/List';
import { GUTTER, themedStyles } from '../../components/theme';
import { WHITE } from '../../notebook/images/renditions';
import { A4 } from '../../notebook/print/a4';

/**
 * The pages as they will print. Each is drawn when it is scrolled to.
 * @param {object} props
 * @param {import('./usePreview').PreviewPages} props.pages
 * @param {import('../../notebook/print/design').Format} props.format
 */
export function PrintPreview({ pages, format }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <List
        tabIndex={0}
        data={pages}
        contentContainerStyle={styles.pages}
        ListHeaderComponent={
          format === 'odt' ? (
            <Text variant="caption" tone="muted" style={styles.remark}>
              {t('paper.mayReflow')}
            </Text>
          ) : null
        }
        renderItem={({ item: draw, index }) => (
          <View style={styles.page}>
            <OpenedImage
              key={index}
              open={draw}
              contentFit="fill"
              label={t('paper.page', { number: index + 1 })}
            />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  desk: { flex: 1, backgroundColor: colours.tint },
  pages: { paddingTop: GUTTER, paddingHorizontal: GUTTER },
  remark: { paddingBottom: 12 },
  page: {
    aspectRatio: A4.width / A4.height,
    marginBottom: GUTTER,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: WHITE,
  },
}));
