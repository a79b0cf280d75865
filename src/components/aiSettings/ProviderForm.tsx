import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  aiProviderFormSchema,
  findAddressHost,
  type AiProvider,
  type AiProviderForm,
} from '../../domain/ai/aiProvider';
import { Footnote } from '../settings/Footnote';
import { Button, Screen, StackHeader, TextField, type TextFieldProps } from '../ui';

interface ProviderFormProps {
  provider: AiProvider | null;
  /** The host that has a saved key. */
  keyHost: string | null;
  onSubmit: (form: AiProviderForm) => Promise<void>;
}

export function ProviderForm({ provider, keyHost, onSubmit }: ProviderFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(aiProviderFormSchema),
    defaultValues: { baseUrl: provider?.baseUrl ?? '', model: provider?.model ?? '', apiKey: '' },
  });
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
    <Screen
      testID="aiProvider"
      header={<StackHeader isModal title="AI provider" />}
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(onSubmit)()}
          testID="aiProvider.save"
        />
      }
    >
      <Footnote>
        {
          'Use any service with the Chat Completions format, your own server included. Its documentation lists these values.'
        }
      </Footnote>
      {renderField('baseUrl', {
        label: 'Address',
        placeholder: 'https://ai.example/v1',
        inputMode: 'url',
      })}
      {renderField('model', {
        label: 'Model',
        placeholder: 'One that reads images, for photo meals',
      })}
      {renderField('apiKey', {
        label: 'API key (optional)',
        placeholder: isKeySaved ? 'Saved. Leave empty to keep it' : undefined,
        secureTextEntry: true,
      })}
      <Footnote>
        {`The key is encrypted on this phone and sent only to ${typedHost ?? 'this address'}. It is never in an export.`}
      </Footnote>
    </Screen>
  );
}
