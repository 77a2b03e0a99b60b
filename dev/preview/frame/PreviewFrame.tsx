import { type ReactElement, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { DISPLAYS } from '../preview-settings';
import { useSettings } from '../settings-store';
import { ControlPanel } from './ControlPanel';

const RESERVED_WIDTH = 420;
const RESERVED_HEIGHT = 56;

/** Shows the app in an iframe, which gives it the true window dimensions of the chosen device. */
export function PreviewFrame(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { width, height } = DISPLAYS[useSettings((settings) => settings.displayName) ?? 'phone'];
  const windowSize = useWindowDimensions();
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_WIDTH) / width,
    (windowSize.height - RESERVED_HEIGHT) / height,
  );

  function getAppWindow(): Window {
    const appWindow = iframeRef.current?.contentWindow;
    if (!appWindow) throw new Error('The preview iframe is not mounted');
    return appWindow;
  }

  return (
    <div className="preview">
      <div style={{ width: width * scale, height: height * scale }}>
        <iframe
          ref={iframeRef}
          title="Tagstead"
          src={window.location.pathname}
          style={{ width, height, scale }}
        />
      </div>
      <ControlPanel getAppWindow={getAppWindow} />
    </div>
  );
}
