/** Buys the sandbox's subscription, from a tab and back to it. */
export async function subscribe({ tap, button, heading }) {
  await tap('Settings');
  await tap('Subscribe');
  await heading('Premium').waitFor();
  await button('Not now').waitFor();
  await tap('Subscribe');
  await button('Manage subscription').waitFor();
  await tap('Back');
}
