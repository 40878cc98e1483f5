import { StyleSheet } from 'react-native';

import { Text } from '../../components/controls/Text';
import { GroupHeading } from '../../components/layout/GroupHeading';
import { GUTTER } from '../../components/theme';

/**
 * One part of Stats.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.detail What it counts.
 * @param {string | false} [props.absence] Why there is nothing to show.
 * @param {import('react').ReactNode} props.children
 */
export function Finding({ title, detail, absence, children }) {
  return (
    <>
      <GroupHeading label={title} detail={detail} />
      {absence ? (
        <Text tone="muted" style={styles.absence}>
          {absence}
        </Text>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({ absence: { padding: GUTTER } });
