import type { ReactNode } from 'react';
import { AppText, Chip, ChipRow, ToggleRow } from '../../src/components/ui';
import type { Store } from '../../src/domain/createStore';
import { useStoreValue } from '../../src/hooks/useStoreValue';

interface StoreControlProps<Value> {
  label: string;
  store: Store<Value>;
  testID: string;
}

export function StoreSwitch({ label, store, testID }: StoreControlProps<boolean>): ReactNode {
  const isOn = useStoreValue(store);
  return <ToggleRow title={label} isOn={isOn} onChange={store.setValue} testID={testID} />;
}

/** Each option gets the test id `<testID>.<option>`. */
export function StoreChoice<Value extends string>(
  props: StoreControlProps<Value> & { options: readonly Value[] },
): ReactNode {
  const { label, store, options, testID } = props;
  const value = useStoreValue(store);
  return (
    <>
      <AppText variant="captionStrong">{label}</AppText>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => store.setValue(option)}
            testID={`${testID}.${option}`}
          />
        ))}
      </ChipRow>
    </>
  );
}
