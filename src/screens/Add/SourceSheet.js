import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { Notice } from '../../components/controls/Notice';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { useTask } from '../../components/hooks/useTask';
import { Sheet } from '../../components/sheets/Sheet';
import { RADIUS, themedStyles, useColours } from '../../components/theme';
import { readClipboard } from '../../device/capture/clipboard';
import { choosePhoto, takePhoto } from '../../device/capture/picker';
import { LIMITS } from '../../notebook/limits';

/** @import { IconName } from '../../components/controls/Icon' */
/** @import { Outcome } from '../../device/capture/sources' */
/** @typedef {Extract<Outcome, { type: 'image' | 'text' }> | { type: 'typing' } | { type: 'drawing' }} Content */
/** @typedef {Exclude<Outcome, Content | { type: 'cancelled' }>} Refusal */
/** @typedef {{ name: 'camera' | 'photos' | 'paste' | 'type' | 'pen', icon: IconName, ask: () => Promise<Outcome | Content> }} Source */

/** @type {Source[]} */
const SOURCES = [
  { name: 'camera', icon: 'camera-outline', ask: () => takePhoto(LIMITS.imageEdge) },
  { name: 'photos', icon: 'image-outline', ask: () => choosePhoto(LIMITS.imageEdge) },
  { name: 'paste', icon: 'content-paste', ask: () => readClipboard(LIMITS.imageEdge) },
];

/** @type {Source} */
export const TYPING = {
  name: 'type',
  icon: 'keyboard-outline',
  ask: async () => ({ type: 'typing' }),
};

/** @type {Source} */
export const DRAWING = { name: 'pen', icon: 'draw-pen', ask: async () => ({ type: 'drawing' }) };

/** @type {(outcome: Outcome | Content) => outcome is Content} */
const isContent = (outcome) => ['image', 'text', 'typing', 'drawing'].includes(outcome.type);

// With their gaps they fit across a 320 pt screen. With larger text they wrap.
const SOURCES_WIDTH = 256;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {Source[]} props.extras Offered after the camera, the photos and the clipboard.
 * @param {(content: Content) => Promise<void>} props.onContent
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children] Further choices, above the sources.
 */
export function SourceSheet({ title, detail, extras, onContent, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const task = useTask();
  const [active, setActive] = useState(/** @type {Source | null} */ (null));
  const [isStoring, setIsStoring] = useState(false);
  const [refusal, setRefusal] = useState(/** @type {Refusal | null} */ (null));

  /** @param {Source} source */
  async function takeFrom(source) {
    setActive(source);
    setRefusal(null);
    const outcome = await source.ask();
    if (isContent(outcome)) {
      setIsStoring(true);
      await onContent(outcome).finally(() => setIsStoring(false));
    } else if (outcome.type !== 'cancelled') {
      setRefusal(outcome);
    }
  }

  const sources = [...SOURCES, ...extras];
  const denial = refusal?.type === 'denied' ? refusal : null;
  const message =
    refusal && t(`add.refusals.${refusal.type === 'denied' ? refusal.permission : refusal.type}`);

  return (
    <Sheet title={title} detail={detail} onClose={() => !isStoring && onClose()}>
      <Notice message={message ?? task.error} />
      {denial?.openSettings && (
        <Button label={t('common.openSettings')} onPress={denial.openSettings} />
      )}
      {children}
      <View style={styles.sources}>
        {sources.map((source) => (
          <Tappable
            key={source.name}
            aria-label={t(`add.sources.${source.name}`)}
            onPress={() => task.run(() => takeFrom(source))}
            style={[styles.source, { flexBasis: (SOURCES_WIDTH / sources.length) * fontScale }]}
          >
            {task.isBusy && source === active ? (
              <ActivityIndicator
                aria-label={t('common.working')}
                color={colours.accent}
                style={styles.spinner}
              />
            ) : (
              <Icon name={source.icon} size={28} tone="accent" />
            )}
            <Text variant={extras.length > 1 ? 'caption' : 'label'}>
              {t(`add.sources.${source.name}`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  source: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 18,
    paddingHorizontal: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
  },
  spinner: { height: 28 },
}));
