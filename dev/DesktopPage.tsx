import {useState, type ReactElement} from 'react';

import {
  createLiveSample,
  createPastSamples,
  toStorageItems,
} from './sampleMatches';
import {
  isSwitchOn,
  setSwitch,
  SWITCH_LABELS,
  type SwitchName,
} from './switches';

/** Shows the app in a phone-sized frame, where it has a window of its own. */
export function DesktopPage(): ReactElement {
  const [frameKey, setFrameKey] = useState(0);

  function restartApp(): void {
    setFrameKey(frameKey + 1);
  }

  function loadSamples(): void {
    const nowMs = Date.now();
    const items = toStorageItems([
      createLiveSample(nowMs),
      ...createPastSamples(nowMs),
    ]);
    Object.entries(items).forEach(([key, text]) =>
      localStorage.setItem(key, text),
    );
    restartApp();
  }

  function eraseData(): void {
    localStorage.clear();
    restartApp();
  }

  function changeSwitch(name: SwitchName, isOn: boolean): void {
    setSwitch(name, isOn);
    if (name === 'largeText' || name === 'plainText') {
      restartApp();
    }
  }

  return (
    <div className="desktop">
      <iframe key={frameKey} title="Handball Referee Watch" src="/" />
      <aside>
        <h1>Handball Referee Watch</h1>
        <p>Click to tap, drag to swipe, and keep the button down to hold.</p>
        {(Object.keys(SWITCH_LABELS) as SwitchName[]).map(name => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={isSwitchOn(name)}
              onChange={event => changeSwitch(name, event.target.checked)}
            />
            {SWITCH_LABELS[name]}
          </label>
        ))}
        <button onClick={loadSamples}>Load a sample match</button>
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={eraseData}>Erase all data</button>
      </aside>
    </div>
  );
}
