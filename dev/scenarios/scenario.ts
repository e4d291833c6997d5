import type { Services } from '~/shared/services';

export type Scenario = (services: Services, argument: string) => Services;
