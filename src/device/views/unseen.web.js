/** The browser would restyle and paint every tab whenever a screen or a sheet covers them. */
export const UNSEEN = { contentVisibility: 'hidden' };
