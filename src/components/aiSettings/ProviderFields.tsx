import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { findAddressHost, type AiProviderForm } from '../../domain/ai/aiProvider';
import { Footnote } from '../settings/Footnote';
import { TextField, type TextFieldProps } from '../ui';

interface ProviderFieldsProps {
  control: Control<AiProviderForm>;
  /** The host that has a saved key. */
  keyHost: string | null;
}

export function ProviderFields({ control, keyHost }: ProviderFieldsProps): ReactNode {
  const typedHost = findAddressHost(useWatch({ control, name: 'baseUrl' }));
  const isKeySaved = keyHost !== null && keyHost === typedHost;

  const renderField = (name: keyof AiProviderForm, props: TextFieldProps): ReactNode => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          testID={`aiProvider.${name}`}
        />
      )}
    />
  );

  return (
    <>
      <Footnote>
        Use any service with the Chat Completions format, your own server included. Its
        documentation lists these values. Photo meals need a model that reads images.
      </Footnote>
      {renderField('baseUrl', {
        label: 'Address',
        placeholder: 'https://ai.example/v1',
        inputMode: 'url',
      })}
      {renderField('model', { label: 'Model' })}
      {renderField('apiKey', {
        label: 'API key (optional)',
        placeholder: isKeySaved ? 'Saved. Leave empty to keep it' : undefined,
        secureTextEntry: true,
      })}
      <Footnote>
        {`The key is encrypted on this phone and sent only to ${typedHost ?? 'this address'}. It is never in an export.`}
      </Footnote>
    </>
  );
}
