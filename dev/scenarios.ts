import type { FakeServices } from './fakeServices';

/** Seeds or breaks the services before `App` mounts. */
type Scenario = (services: FakeServices, searchParams: URLSearchParams) => void | Promise<void>;

const SCENARIOS: Record<string, Scenario> = {
  notificationsDenied: ({ notifications }) => notifications.setPermission('denied'),
  exactAlarmsOff: ({ notifications }) => notifications.setExactAlarmsAllowed(false),
  schedulingFails: ({ notifications }) => notifications.failCalls('schedule'),
  billingUnavailable: ({ billing }) => billing.setFailure('unavailable'),
  billingCancelled: ({ billing }) => billing.setFailure('cancelled'),
  billingPending: ({ billing }) => billing.setFailure('pending'),
  billingTimeout: ({ billing }) => billing.setFailure('timeout'),
  noTrial: ({ billing }) => billing.setTrialEligibility(false),
  pro: ({ billing }) => billing.grantSubscription('yearly'),
  writesFail: ({ storage }) => storage.failAllWrites(),
  authenticationFails: ({ authentication }) => authentication.setResult('failure'),
};

/** Runs the comma-separated scenarios of the `scenario` parameter, from left to right. */
export async function applyScenarios(
  services: FakeServices,
  searchParams: URLSearchParams,
): Promise<void> {
  const names = (searchParams.get('scenario') ?? '').split(',').filter(Boolean);
  for (const name of names) await getScenario(name)(services, searchParams);
}

function getScenario(name: string): Scenario {
  const scenario = Object.hasOwn(SCENARIOS, name) && SCENARIOS[name];
  if (scenario) return scenario;
  const knownNames = Object.keys(SCENARIOS).join(', ');
  throw new Error(`Unknown scenario "${name}". The scenarios are: ${knownNames}.`);
}
