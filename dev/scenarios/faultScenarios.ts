import type { Services } from '~/shared/services';

import type { Scenario } from './scenario';

/** `methodPath` is, for example, "entries.listPage". */
function replaceMethod(
  services: Services,
  methodPath: string,
  replacement: () => unknown,
): Services {
  const [serviceName, methodName] = methodPath.split('.') as [keyof Services, string];
  const service = services[serviceName];
  if (!(methodName in service)) throw new Error(`Unknown service method "${methodPath}"`);
  return { ...services, [serviceName]: { ...service, [methodName]: replacement } };
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Failure injected by a scenario'));
}

export const FAULT_SCENARIOS: Record<string, Scenario> = {
  fail: (services, methodPath) => replaceMethod(services, methodPath, rejectCall),

  pending: (services, methodPath) =>
    replaceMethod(services, methodPath, () => new Promise(() => undefined)),

  'fail-later-pages': (services) => ({
    ...services,
    entries: {
      ...services.entries,
      listPage: (request) => (request.cursor ? rejectCall() : services.entries.listPage(request)),
    },
  }),

  'render-error': (services) =>
    replaceMethod(services, 'system.getDateLocale', () => {
      throw new Error('Render error injected by a scenario');
    }),
};
