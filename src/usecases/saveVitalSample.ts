import {
  deleteVitalSamples,
  findVitalSample,
  upsertVitalSamples,
} from '../db/queries/vitalSamples';
import {
  createVitalSample,
  type VitalSample,
  type VitalSampleDraft,
} from '../domain/vitals/vitalSample';
import type { UndoWrite } from './saveEntry';
import type { Services } from './services';

type SampleServices = Pick<Services, 'database' | 'clock' | 'generateId'>;

export interface SaveVitalSampleInput extends VitalSampleDraft {
  /** Replaces the sample with this id, if there is one. Defaults to a new id. */
  id?: string;
}

export function saveVitalSample(
  services: SampleServices,
  input: SaveVitalSampleInput,
): Promise<UndoWrite> {
  const id = input.id ?? services.generateId();
  return writeSample(services, id, createVitalSample(input, id, services.clock.getNow().instant));
}

export function deleteVitalSample(services: SampleServices, id: string): Promise<UndoWrite> {
  return writeSample(services, id, null);
}

/** Replaces the sample with nextSample, or deletes it for null. */
function writeSample(
  services: SampleServices,
  id: string,
  nextSample: VitalSample | null,
): Promise<UndoWrite> {
  return services.database.runTransaction(async (transaction) => {
    const storedSample = await findVitalSample(transaction, id);
    if (nextSample) await upsertVitalSamples(transaction, [nextSample]);
    else await deleteVitalSamples(transaction, [id]);
    return async () => {
      await writeSample(services, id, storedSample);
    };
  });
}
