import { useState } from 'react';
import { HubError, type HubAuthenticator, type HubSignInResult } from '../home/hubAuthenticator';
import { describeHubError, hubCredentialsSchema, twoFactorSchema } from '../home/hubMessages';
import { useSubmitForm } from './useSubmitForm';

export interface HubSignInOptions {
  homeId: string;
  url: string;
  onComplete(hubName: string): void;
}

/** The two forms of a hub sign-in: the credentials and, if the hub asks for it, a code. */
export function useHubSignIn(
  hubAuthenticator: HubAuthenticator,
  { homeId, url, onComplete }: HubSignInOptions,
) {
  const [lastResult, setLastResult] = useState<HubSignInResult | null>(null);
  const [expiryMessage, setExpiryMessage] = useState<string>();

  function handleResult(result: HubSignInResult): void {
    if (result.step === 'complete') onComplete(result.hubName);
    else setLastResult(result);
  }

  async function submitCode({ code }: { code: string }): Promise<void> {
    try {
      if (lastResult?.step === 'twoFactor') handleResult(await lastResult.submitCode(code));
    } catch (error) {
      if (!(error instanceof HubError && error.code === 'signInExpired')) throw error;
      setExpiryMessage(describeHubError(error));
      setLastResult(null);
    }
  }

  const credentialsForm = useSubmitForm({
    schema: hubCredentialsSchema,
    defaultValues: { username: '', password: '' },
    onSubmit: async (credentials) =>
      handleResult(await hubAuthenticator.signIn({ homeId, url, ...credentials })),
    describeError: describeHubError,
  });
  const codeForm = useSubmitForm({
    schema: twoFactorSchema,
    defaultValues: { code: '' },
    onSubmit: submitCode,
    describeError: describeHubError,
  });

  const needsCode = lastResult !== null;
  const { submitForm, isSubmitting, errorMessage } = needsCode ? codeForm : credentialsForm;
  return {
    needsCode,
    credentialsControl: credentialsForm.control,
    codeControl: codeForm.control,
    submitForm,
    isSubmitting,
    errorMessage: errorMessage ?? (needsCode ? undefined : expiryMessage),
  };
}
