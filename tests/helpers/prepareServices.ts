import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from '../../dev/fakeServices';
import { applyScenarios } from '../../dev/scenarios';

export type PrepareOptions = FakeServiceOptions & {
  /** Comma-separated names from dev/scenarios.ts. */
  scenario?: string;
  /** Runs after `scenario` and before the app starts. */
  seed?(services: FakeServices): unknown;
};

export async function prepareServices(options: PrepareOptions): Promise<FakeServices> {
  const { scenario = '', seed, ...serviceOptions } = options;
  const services = createFakeServices(serviceOptions);
  await applyScenarios(services, new URLSearchParams({ scenario }));
  await seed?.(services);
  return services;
}
