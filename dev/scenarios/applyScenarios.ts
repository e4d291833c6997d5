import type { Services } from '~/shared/services';

import { DATA_SCENARIOS } from './dataScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { FAULT_SCENARIOS } from './faultScenarios';

const SCENARIOS = { ...DATA_SCENARIOS, ...DEVICE_SCENARIOS, ...FAULT_SCENARIOS };

/** Applies each of `specifiers`, written as "name" or "name:argument", in order. */
export function applyScenarios(baseServices: Services, specifiers: string[]): Services {
  return specifiers.reduce((services, specifier) => {
    const [name = '', argument = ''] = specifier.split(':');
    const applyScenario = SCENARIOS[name];
    if (!applyScenario) {
      throw new Error(`Unknown scenario "${name}". Known: ${Object.keys(SCENARIOS).join(', ')}`);
    }
    return applyScenario(services, argument);
  }, baseServices);
}
