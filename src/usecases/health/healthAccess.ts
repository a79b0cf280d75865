import { HEALTH_TYPES, type HealthType } from '../../domain/health/healthTypes';
import type { HubStatus } from '../../services/healthHub/healthHub';
import type { Services } from '../services';

type AccessServices = Pick<Services, 'healthHub' | 'settingsStore'>;

export interface HealthAccess {
  status: HubStatus;
  /** What Health Connect allows, whether or not the type is turned on in Tessera. */
  allowedTypes: HealthType[];
}

export async function loadHealthAccess({ healthHub }: AccessServices): Promise<HealthAccess> {
  const status = await healthHub.getStatus();
  return { status, allowedTypes: status === 'available' ? await healthHub.listGrantedTypes() : [] };
}

/** A dismissed banner returns only after access has been granted and lost again. */
export async function storeAccessDenial(
  { settingsStore }: Pick<Services, 'settingsStore'>,
  isDenied: boolean,
): Promise<void> {
  if (settingsStore.getValue().isHealthAccessDenied === isDenied) return;
  await settingsStore.update({ isHealthAccessDenied: isDenied, isHealthBannerDismissed: false });
}

/**
 * Turns the types on and asks for the missing permissions. Returns the types that were refused.
 * They stay turned on, so that allowing them in Health Connect's settings is all that remains.
 */
export async function enableHealthTypes(
  services: AccessServices,
  types: readonly HealthType[],
): Promise<HealthType[]> {
  const { healthHub, settingsStore } = services;
  const previousTypes = await healthHub.listGrantedTypes();
  const allowedTypes = await healthHub.requestTypes(
    types.filter((type) => !previousTypes.includes(type)),
  );
  const grantedTypes = [...new Set([...settingsStore.getValue().grantedTypes, ...types])];
  await settingsStore.update({ grantedTypes });
  await storeAccessDenial(services, !allowedTypes.some((type) => grantedTypes.includes(type)));
  return types.filter((type) => !allowedTypes.includes(type));
}

/** Stops importing the types, also in a running sync. What they imported stays in the log. */
export function disableHealthTypes(
  services: AccessServices & Pick<Services, 'jobRunner'>,
  types: readonly string[],
): Promise<void> {
  const { settingsStore, jobRunner } = services;
  return jobRunner.runWithJobsSuspended(['sync'], async () => {
    const grantedTypes = settingsStore
      .getValue()
      .grantedTypes.filter((type) => !types.includes(type));
    await settingsStore.update({ grantedTypes });
    if (grantedTypes.length === 0) await storeAccessDenial(services, false);
  });
}

/** Turns on exactly these types. Returns true if Health Connect allows at least one of them. */
export async function connectHealthTypes(
  services: AccessServices & Pick<Services, 'jobRunner'>,
  types: readonly HealthType[],
): Promise<boolean> {
  const otherTypes = HEALTH_TYPES.filter((type) => !types.includes(type));
  await disableHealthTypes(services, otherTypes);
  return (await enableHealthTypes(services, types)).length < types.length;
}
