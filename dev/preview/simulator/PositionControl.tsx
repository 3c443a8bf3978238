import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Position} from '../../../models/geometry';
import {POSITIONS} from '../../positions';
import {updateSettings, useSettings} from './settings-store';

const PRESETS: Record<string, Position | null> = {
  'Cornwall (Northwest Europe)': POSITIONS.cornwall,
  'Algarve (Southwest Europe)': POSITIONS.algarve,
  'Sydney (Australia)': POSITIONS.sydney,
  'Cape Town (no region)': POSITIONS.capeTown,
  'No GPS fix': null,
};
const CUSTOM_PRESET_NAME = 'Custom';

const COORDINATES = [
  {name: 'lat', label: 'Latitude', limit: 90},
  {name: 'lng', label: 'Longitude', limit: 180},
] as const;

function findPresetName(position: Position | null): string {
  const match = Object.entries(PRESETS).find(
    ([, preset]) =>
      preset?.lat === position?.lat && preset?.lng === position?.lng,
  );
  return match?.[0] ?? CUSTOM_PRESET_NAME;
}

export function PositionControl(): ReactElement {
  const {position} = useSettings();
  // The inputs are uncontrolled, to allow incomplete numbers; a new key resets them.
  const [inputKey, setInputKey] = useState(0);

  function selectPreset(presetName: string): void {
    updateSettings({position: PRESETS[presetName]});
    setInputKey(inputKey + 1);
  }

  return (
    <>
      <label>
        Position
        <select
          value={findPresetName(position)}
          onChange={event => selectPreset(event.target.value)}>
          {Object.keys(PRESETS).map(presetName => (
            <option key={presetName}>{presetName}</option>
          ))}
          <option disabled>{CUSTOM_PRESET_NAME}</option>
        </select>
      </label>
      {position &&
        COORDINATES.map(({name, label, limit}) => (
          <label key={name}>
            {label}
            <input
              key={inputKey}
              type="number"
              required
              step="any"
              min={-limit}
              max={limit}
              defaultValue={position[name]}
              onChange={({target}) => {
                if (target.validity.valid) {
                  updateSettings({
                    position: {...position, [name]: target.valueAsNumber},
                  });
                }
              }}
            />
          </label>
        ))}
    </>
  );
}
