/**
 * The app keeps one extra entry in the browser's history. Back leaves that entry, which is the cue
 * to go back a screen and step forward onto it again. Pushing a new one would not do: Chrome's Back
 * skips entries that were pushed without a click.
 */

/** @type {(() => boolean)[]} */
let listeners = [];

addEventListener(
  'click',
  () => {
    if (!history.state?.isInApp) {
      history.pushState({ isInApp: true }, '');
    }
  },
  { capture: true },
);

addEventListener('popstate', ({ state }) => {
  if (!state?.isInApp) {
    history.go(listeners.some((listener) => listener()) ? 1 : -1);
  }
});

/** @type {typeof import('./backButton').onBackButton} */
export function onBackButton(listener) {
  listeners = [listener, ...listeners];
  return () => {
    listeners = listeners.filter((each) => each !== listener);
  };
}
