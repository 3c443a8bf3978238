import './simulator.css';

import {useState} from 'react';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {PositionControl} from './PositionControl';
import {updateSettings, useSettings} from './settings-store';

const FRAME_HEIGHT_WITH_MARGIN_PX = 900;

const SWITCH_SETTINGS = [
  ['isGpsSearching', 'GPS still searching'],
  ['isLocationPermitted', 'Location permission'],
  ['isCameraPermitted', 'Camera permission'],
  ['isConnected', 'Connected'],
  ['shouldFailUploads', 'Photo uploads fail'],
  ['hasMapsKey', 'Maps key'],
  ['isKeyboardOpen', 'Keyboard'],
] as const;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({label, isChecked, onChange}: CheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Simulator(): ReactElement {
  const settings = useSettings();
  const [isDark, setIsDark] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const scale = Math.min(
    1,
    useWindowDimensions().height / FRAME_HEIGHT_WITH_MARGIN_PX,
  );
  // An iframe's `prefers-color-scheme` follows the `color-scheme` of its element.
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <main>
      <iframe title="Strandline app" src="/" style={{scale, colorScheme}} />
      <aside aria-label="Simulated phone">
        <h1>Strandline</h1>
        <p>The phone app in a browser. These settings simulate the phone.</p>
        <PositionControl />
        {SWITCH_SETTINGS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={settings[name]}
            onChange={isChecked => updateSettings({[name]: isChecked})}
          />
        ))}
        <Checkbox
          label="200% text size"
          isChecked={settings.fontScale > 1}
          onChange={isChecked => updateSettings({fontScale: isChecked ? 2 : 1})}
        />
        <Checkbox label="Dark theme" isChecked={isDark} onChange={setIsDark} />
      </aside>
    </main>
  );
}
