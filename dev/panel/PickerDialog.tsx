import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Dialog, TextField } from '../../src/components/ui';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { FakeDateTimePicker, PickerRequest } from '../fakes/FakeDateTimePicker';

const MODES = {
  date: { title: 'Pick a date', format: 'YYYY-MM-DD', schema: z.iso.date() },
  time: { title: 'Pick a time', format: 'HH:mm', schema: z.iso.time({ precision: -1 }) },
};

function PickerForm({ request }: { request: PickerRequest }): ReactNode {
  const [text, setText] = useState(request.initialText);
  const { title, format, schema } = MODES[request.mode];
  const isValid = schema.safeParse(text).success;
  return (
    <Dialog
      isVisible
      title={title}
      message="A phone shows the Android picker here."
      onDismiss={() => request.submitText(null)}
      actions={[
        {
          label: 'OK',
          isDisabled: !isValid,
          onPress: () => request.submitText(text),
          testID: 'dev.picker.confirm',
        },
      ]}
    >
      <TextField
        label={format}
        value={text}
        onChangeText={setText}
        fill="surfaceRaised"
        testID="dev.picker.input"
      />
    </Dialog>
  );
}

export function PickerDialog({ picker }: { picker: FakeDateTimePicker }): ReactNode {
  const request = useStoreValue(picker.pendingRequest);
  return request && <PickerForm key={request.mode} request={request} />;
}
