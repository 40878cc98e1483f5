import { FlashList } from '@shopify/flash-list';

// Anchoring would leave a new first row out of sight above the top. The offset is kept either way.
const NO_ANCHOR = { disabled: true };

/**
 * A list that recycles its rows.
 * @template T
 * @param {import('react').ComponentProps<typeof FlashList<T>>} props
 */
export const List = (props) => <FlashList maintainVisibleContentPosition={NO_ANCHOR} {...props} />;
