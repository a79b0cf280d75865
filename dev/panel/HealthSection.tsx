import type { ReactNode } from 'react';
import { Chip, ChipRow, Section } from '../../src/components/ui';
import { addMinutes } from '../../src/domain/dates/zonedTime';
import { HUB_STATUSES } from '../../src/services/healthHub/healthHub';
import { DIALOG_ANSWERS, HUB_FAULTS } from '../../test/FakeHealthHub';
import type { DevServices } from '../createDevServices';
import { generateHubRecords } from '../demo/generateHubRecords';
import { DEMO_SEED, GLUCOSE_DAY_COUNT, SCENARIO_DAY_COUNTS } from '../scenarios';
import { StoreChoice } from './controls';

/** Uses the options of the demo scenario, so that its records are duplicates and import once. */
function fillHub({ healthHub, clock }: DevServices): void {
  const dayCount = SCENARIO_DAY_COUNTS.demo;
  const options = { seed: DEMO_SEED, clock, dayCount, glucoseDayCount: GLUCOSE_DAY_COUNT };
  healthHub.upsertRecords(generateHubRecords(options));
}

/** Adds a workout, a weigh-in and an implausible heart rate from three other apps. */
function addNewRecords({ healthHub, clock, generateId }: DevServices): void {
  const end = clock.getNow();
  const start = { ...end, instant: addMinutes(end.instant, -42) };
  const instantTimes = { start: end, end };
  healthHub.upsertRecords([
    {
      id: generateId(),
      dataOrigin: 'com.strava',
      start,
      end,
      type: 'exercise',
      kind: 'run',
      pausedMinutes: 0,
    },
    {
      ...instantTimes,
      id: generateId(),
      dataOrigin: 'com.withings.wiscale2',
      type: 'weight',
      value: 64.4,
    },
    { ...instantTimes, id: generateId(), dataOrigin: 'com.ouraring.oura', type: 'rhr', value: 0 },
  ]);
}

export function HealthSection({ services }: { services: DevServices }): ReactNode {
  const { healthHub } = services;
  return (
    <Section title="Health Connect">
      <StoreChoice
        label="Status"
        store={healthHub.status}
        options={HUB_STATUSES}
        testID="dev.hub.status"
      />
      <StoreChoice
        label="Status fault"
        store={healthHub.statusFault}
        options={HUB_FAULTS}
        testID="dev.hub.statusFault"
      />
      <StoreChoice
        label="Answer to the permission dialog"
        store={healthHub.dialogAnswer}
        options={DIALOG_ANSWERS}
        testID="dev.hub.answer"
      />
      <StoreChoice
        label="Read fault"
        store={healthHub.fault}
        options={HUB_FAULTS}
        testID="dev.hub.fault"
      />
      <ChipRow>
        <Chip label="Fill with 120 days" onPress={() => fillHub(services)} testID="dev.hub.fill" />
        <Chip
          label="Add new records"
          onPress={() => addNewRecords(services)}
          testID="dev.hub.add"
        />
        <Chip
          label="Revoke access"
          onPress={() => healthHub.grantedTypes.setValue([])}
          testID="dev.hub.revoke"
        />
        <Chip
          label="Expire tokens"
          onPress={() => healthHub.expireTokens()}
          testID="dev.hub.expire"
        />
        <Chip
          label="Forget refusals"
          onPress={() => healthHub.resetRefusalCount()}
          testID="dev.hub.forgetRefusals"
        />
      </ChipRow>
    </Section>
  );
}
