/** The conditions that the stand-ins simulate. The first value is the default. */
export const SCENARIO_OPTIONS = {
  subscription: ['trial', 'subscribed', 'expired', 'none'],
  storeResponse: ['success', 'cancel', 'pending', 'failure', 'timeout'],
  vaultAccess: ['granted', 'revoked'],
  pickerResponse: ['choose', 'cancel'],
  notesApp: ['installed', 'missing'],
  platform: ['ios', 'android', 'mac'],
} as const;

export type ScenarioKey = keyof typeof SCENARIO_OPTIONS;
export type Scenario = {
  [Key in ScenarioKey]: (typeof SCENARIO_OPTIONS)[Key][number];
};

export function getScenarioValue<Key extends ScenarioKey>(
  key: Key,
): Scenario[Key] {
  return (localStorage.getItem(`scenario.${key}`) ??
    SCENARIO_OPTIONS[key][0]) as Scenario[Key];
}

export function setScenarioValue<Key extends ScenarioKey>(
  key: Key,
  value: Scenario[Key],
): void {
  localStorage.setItem(`scenario.${key}`, value);
}
