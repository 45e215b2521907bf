import { useRef } from 'react';
import type { Control } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '@mantel/common/account/credentials';
import { PasswordField, TextField } from '../ui/TextField';

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
} as const;

interface CredentialFieldsProps {
  control: Control<{ email: string; password: string }>;
  isNewAccount?: boolean;
  onSubmit(): void;
}

export function CredentialFields({ control, isNewAccount, onSubmit }: CredentialFieldsProps) {
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        control={control}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        control={control}
        name="password"
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        placeholder={isNewAccount ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
