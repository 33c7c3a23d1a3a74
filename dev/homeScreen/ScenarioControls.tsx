import { useSyncExternalStore } from 'react';
import { writeWidgetEntitlement } from '../../src/widgets/widgetEntitlement';
import { browserAppGroupStore } from '../services/browserAppGroupStore';
import { getSimulatedEntitlement } from '../services/fakeBilling';
import { emitEvent, subscribeToEvent } from '../services/previewEvents';
import {
  getScenarioValue,
  SCENARIO_OPTIONS,
  setScenarioValue,
  type Scenario,
  type ScenarioKey,
} from '../services/scenario';

const LABELS: Record<ScenarioKey, string> = {
  subscription: 'Subscription',
  storeResponse: 'Store response',
  vaultAccess: 'Vault access',
  pickerResponse: 'Folder picker',
  notesApp: 'Notes app',
  platform: 'Platform (reload to apply)',
};

async function changeScenario(
  key: ScenarioKey,
  value: Scenario[ScenarioKey],
): Promise<void> {
  setScenarioValue(key, value);
  if (key === 'subscription') {
    // On a phone the widget extension asks the store itself while the app is closed.
    await writeWidgetEntitlement(
      browserAppGroupStore,
      getSimulatedEntitlement(),
    );
    emitEvent('subscriptionChange', null);
  }
  emitEvent('widgetReload', null);
}

/** Every change of the scenario, also one that the app makes, ends in a widget reload. */
function subscribeToScenario(listener: () => void) {
  return subscribeToEvent('widgetReload', listener);
}

function ScenarioSelect({ scenarioKey }: { scenarioKey: ScenarioKey }) {
  const value = useSyncExternalStore(subscribeToScenario, () =>
    getScenarioValue(scenarioKey),
  );
  return (
    <label>
      {LABELS[scenarioKey]}
      <select
        value={value}
        onChange={event =>
          void changeScenario(scenarioKey, event.target.value as typeof value)
        }
      >
        {SCENARIO_OPTIONS[scenarioKey].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ScenarioControls() {
  return (
    <fieldset className="panel">
      <legend>Simulate</legend>
      {(Object.keys(LABELS) as ScenarioKey[]).map(key => (
        <ScenarioSelect key={key} scenarioKey={key} />
      ))}
    </fieldset>
  );
}
