import { Dimensions } from 'react-native';

import { DISPLAYS } from './preview-settings';
import { getSettings, subscribeToSetting } from './settings-store';

function applyDisplaySettings(): void {
  const { displayName, textScale } = getSettings();
  const display = displayName && DISPLAYS[displayName];
  const { style } = document.documentElement;
  style.setProperty('--inset-top', `${display?.insetTop ?? 0}px`);
  style.setProperty('--inset-bottom', `${display?.insetBottom ?? 0}px`);
  style.setProperty('--text-scale', `${textScale * 100}%`);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Applies the safe-area insets and the text size through device.css, now and on each change. */
export function imitateDisplay(): void {
  // react-native-web always reports a font scale of 1. This listener runs before those of the app.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = getSettings().textScale;
  });
  // The first read measures the window again, so it must precede the first correction.
  Dimensions.get('window');

  applyDisplaySettings();
  subscribeToSetting('displayName', applyDisplaySettings);
  subscribeToSetting('textScale', applyDisplaySettings);
}
