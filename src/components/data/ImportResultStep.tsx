import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import type { Formatter } from '../../domain/format/formatter';
import { useSetting } from '../../hooks/useSettings';
import type { ImportResult } from '../../usecases/data/importResult';
import { Banner, Button, EmptyState, Screen, StackHeader } from '../ui';

function describeResult(result: ImportResult, formatter: Formatter): string {
  const { addedEntryCount, addedSampleCount } = result;
  const parts = [
    addedEntryCount > 0 && formatCount(addedEntryCount, 'entry', formatter),
    addedSampleCount > 0 && formatCount(addedSampleCount, 'vital reading', formatter),
  ].filter(Boolean);
  if (parts.length === 0) return 'The file had no entries that were missing from this phone.';
  return `Added ${parts.join(' and ')}.`;
}

interface ImportResultStepProps {
  result: ImportResult;
  isBackup: boolean;
}

export function ImportResultStep({ result, isBackup }: ImportResultStepProps): ReactNode {
  const router = useRouter();
  const isOnboarded = useSetting('onboarded');
  const message = describeResult(result, useFormatter());
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const leaveScreen = (): void => {
    if (isOnboarded) router.dismissTo('/history');
    // Only the owner of a backup has seen the intro, with its not-medical notice, before.
    else if (isBackup) router.replace('/onboarding/health');
    else router.dismissTo('/onboarding');
  };
  return (
    <Screen
      testID="import.result"
      header={<StackHeader title={isBackup ? 'Restore' : 'Import'} />}
      footer={
        <Button
          label={isOnboarded ? 'See your history' : 'Continue'}
          onPress={leaveScreen}
          testID="import.done"
        />
      }
    >
      <EmptyState
        icon="checkmark-circle"
        color="activity"
        title={isBackup ? 'Backup restored' : 'Import finished'}
        message={message}
      />
      {!result.areSettingsApplied && (
        <Banner
          icon="alert-circle"
          color="mood"
          message="Your preferences couldn't be saved. Check units and cycle tracking in Settings."
        />
      )}
    </Screen>
  );
}
