import type { ReactNode } from 'react';
import { Banner } from '../ui';

/** Fixed text: it does not depend on the model, on consent or on a connection. */
export function EmergencyNotice(): ReactNode {
  return (
    <Banner
      icon="call"
      color="danger"
      title="If this is urgent, get help now"
      message="Call your local emergency number, such as 112 or 911. If you are thinking about hurting yourself, call a crisis line or tell someone near you. Don't wait for an answer here."
      testID="ask.emergency"
    />
  );
}
