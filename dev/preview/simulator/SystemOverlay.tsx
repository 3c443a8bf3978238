import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';

import {isOnline, useSettings} from './settings-store';

/** What the operating system draws over the app: status bar, home indicator and keyboard. */
export function SystemOverlay(): ReactElement {
  const {isKeyboardOpen} = useSettings();
  const ConnectivityIcon = isOnline() ? Wifi : Plane;

  useEffect(() => {
    if (isKeyboardOpen) {
      document.activeElement?.scrollIntoView({block: 'nearest'});
    }
  }, [isKeyboardOpen]);

  return createPortal(
    <div aria-hidden>
      <div className="status-bar">
        <ConnectivityIcon color="white" size={18} />
        <BatteryFull color="white" size={22} />
      </div>
      {isKeyboardOpen ? (
        <div className="keyboard" />
      ) : (
        <div className="home-indicator" />
      )}
    </div>,
    document.body,
  );
}
