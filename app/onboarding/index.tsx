import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { INTRO_CARDS } from '../../src/components/onboarding/introCards';
import { IntroCarousel } from '../../src/components/onboarding/IntroCarousel';
import { IntroHeader } from '../../src/components/onboarding/IntroHeader';
import { StepDots } from '../../src/components/onboarding/StepDots';
import { Button, Screen } from '../../src/components/ui';
import { useBackGesture } from '../../src/hooks/useBackGesture';

export default function IntroRoute(): ReactNode {
  const router = useRouter();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = { stepIndex, stepCount: INTRO_CARDS.length };

  const showNextStep = (): void => {
    if (stepIndex < steps.stepCount - 1) setStepIndex(stepIndex + 1);
    else router.navigate('/onboarding/health');
  };
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackGesture(stepIndex > 0, showPreviousStep);

  return (
    <Screen
      testID="onboarding"
      isScrollable={false}
      header={<IntroHeader {...steps} onBack={showPreviousStep} />}
      footer={
        <>
          <StepDots {...steps} />
          <Button label="Continue" onPress={showNextStep} testID="onboarding.continue" />
        </>
      }
    >
      <IntroCarousel cardIndex={stepIndex} onSwipe={setStepIndex} />
    </Screen>
  );
}
