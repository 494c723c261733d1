import { BackHandler } from 'react-native';

import { COLORS } from '../../theme/colors';

const PHONE_STYLES = `
  /* A field draws its own focus border. */
  input, textarea { outline: none; }

  /* The picker is a transparent touch target over its field. */
  [data-testid='web_picker'] { flex: 1; opacity: 0; }

  /* A phone scrolls over a tap or swipe gesture. Only a sheet and a drag handle move vertically. */
  [style*='touch-action: none']:is([role='radiogroup'], [role='img'], :has([role='button'])):not(:has([role='dialog'])) {
    touch-action: pan-y !important;
  }

  /* react-native-web draws a small teal switch. These are an iPhone's proportions. */
  div:has(> input[role='switch']) { width: 51px !important; height: 31px !important; }
  div:has(> input[role='switch']) > div:nth-child(1) { height: 100%; border-radius: 16px !important; }
  div:has(> input[role='switch']) > div:nth-child(2) {
    left: 2px; width: 27px !important; height: 27px !important; margin: 0 !important;
    background-color: ${COLORS.light.card} !important;
  }
  div:has(> input[role='switch']:checked) > div:nth-child(2) { left: 22px; }
  @media (prefers-color-scheme: dark) {
    div:has(> input[role='switch']) > div:nth-child(2) { background-color: ${COLORS.dark.card} !important; }
  }
`;

/** As on Android, the handler that was added last comes first. */
function emitBackPressOnEscape(): void {
  const handlers = new Set<() => unknown>();
  BackHandler.addEventListener = (_eventName, handler) => {
    const handleBackPress = () => handler({ type: 'hardwareBackPress', timeStamp: Date.now() });
    handlers.add(handleBackPress);
    return { remove: () => handlers.delete(handleBackPress) };
  };
  document.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') [...handlers].reverse().some((handler) => handler());
  });
}

/** Supplies what a phone does by itself, so that the app needs no browser code. */
export function installPhoneBehavior(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  emitBackPressOnEscape();
}
