import type { ReactNode } from 'react';
import {
  HEALTH_TYPE_LABELS,
  listOfferedTypes,
  type HealthType,
} from '../../domain/health/healthTypes';
import { useSetting } from '../../hooks/useSettings';
import { ListGroup, Section, ToggleRow } from '../ui';
import { HealthTypeIcon } from './HealthTypeIcon';

interface HealthTypeTogglesProps {
  checkedTypes: readonly HealthType[];
  onChange: (type: HealthType, isOn: boolean) => void;
  describeType?: (type: HealthType) => string | undefined;
}

export function HealthTypeToggles(props: HealthTypeTogglesProps): ReactNode {
  const { checkedTypes, onChange, describeType } = props;
  return (
    <Section title="What Tessera reads">
      <ListGroup>
        {listOfferedTypes(useSetting('cycleEnabled')).map((type) => (
          <ToggleRow
            key={type}
            title={HEALTH_TYPE_LABELS[type]}
            subtitle={describeType?.(type)}
            leading={<HealthTypeIcon type={type} />}
            isOn={checkedTypes.includes(type)}
            onChange={(isOn) => onChange(type, isOn)}
            testID={`health.type.${type}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
