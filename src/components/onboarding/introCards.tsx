import type { ComponentType, ReactNode } from 'react';
import { NOT_MEDICAL_NOTICE } from '../../domain/notices';
import { AiConsentToggle } from '../ai/AiConsentToggle';
import { CycleTrackingRow } from '../settings/CycleTrackingRow';
import { ListGroup } from '../ui';
import { MosaicIllustration } from './MosaicIllustration';
import { PatternIllustration } from './PatternIllustration';
import { PhoneIllustration } from './PhoneIllustration';

export interface IntroCardContent {
  title: string;
  message: string;
  Illustration: ComponentType<{ size: number }>;
  choices?: ReactNode;
}

export const INTRO_CARDS: IntroCardContent[] = [
  {
    title: 'Small pieces.\nThe whole picture.',
    message:
      'Log food, sleep, mood and more in under two minutes a day. Tessera shows you how they ' +
      'fit together.',
    Illustration: MosaicIllustration,
  },
  {
    title: 'Patterns,\nnot diagnoses.',
    message: NOT_MEDICAL_NOTICE,
    Illustration: PatternIllustration,
  },
  {
    title: 'Your log stays\non this phone.',
    message: 'No account and no cloud. These two are optional:',
    Illustration: PhoneIllustration,
    choices: (
      <ListGroup>
        <AiConsentToggle />
        <CycleTrackingRow />
      </ListGroup>
    ),
  },
];
