/** What the publisher sets before releasing to the stores. docs/subscription.md has the steps. */
export const PRODUCT = {
  /** The auto-renewing subscription, under the same id in both stores. */
  id: 'com.mistakenotebook.premium',
  androidPackage: 'com.mistakenotebook',
  termsUrl: 'https://example.com/mistake-notebook/terms',
  privacyUrl: 'https://example.com/mistake-notebook/privacy',
};
