import { useState, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/meal/useCameraPermission';
import { useReviewMealDraft } from '../../hooks/meal/useMealDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { DiscardDialog } from '../forms/DiscardDialog';
import { EmptyState, Screen, Skeleton, StackHeader } from '../ui';
import { PhotoReview } from './PhotoReview';
import { Viewfinder } from './Viewfinder';

export function PhotoMealScreen(): ReactNode {
  const { externalApps } = useServices();
  const isGranted = useCameraPermission();
  const [jpegBase64, setJpegBase64] = useState<string | null>(null);
  const guard = useDiscardGuard(jpegBase64 !== null);
  const reviewDraft = useReviewMealDraft();

  return (
    <Screen header={<StackHeader isModal title="Photo meal" />} testID="photo">
      {isGranted === null && <Skeleton heights={[380]} />}
      {isGranted === false && (
        <EmptyState
          icon="camera"
          title="Camera access is off"
          message="Allow the camera in your phone's settings to photograph a meal. You can still type it or say it."
          action={{ label: 'Open settings', onPress: () => void externalApps.openAppSettings() }}
          testID="photo.denied"
        />
      )}
      {isGranted && jpegBase64 === null && <Viewfinder onCapture={setJpegBase64} />}
      {jpegBase64 !== null && (
        <PhotoReview
          jpegBase64={jpegBase64}
          onRetake={() => setJpegBase64(null)}
          onDraft={(draft) => guard.leaveScreen(() => reviewDraft(draft))}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
