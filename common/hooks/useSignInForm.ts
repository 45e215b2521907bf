import { useEffect } from 'react';
import {
  describeAccountError,
  isNetworkFailure,
  NOT_SIGNED_IN_STATUS,
  OFFLINE_STATUS,
  signInSchema,
} from '../account/credentials';
import { signIn } from '../firebase/authService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { useSubmitForm } from './useSubmitForm';

const RETRY_DELAY_MS = 10_000;
const OFFLINE_MESSAGE = `${OFFLINE_STATUS} · No connection`;

function describeSignInError(error: unknown): string {
  return isNetworkFailure(error)
    ? OFFLINE_MESSAGE
    : `${NOT_SIGNED_IN_STATUS} · ${describeAccountError(error)}`;
}

export function useSignInForm(firebase: FirebaseClient) {
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn(firebase, credentials),
    describeError: describeSignInError,
  });
  const { errorMessage, submitForm } = form;

  useEffect(() => {
    if (errorMessage !== OFFLINE_MESSAGE) return;
    const timer = setTimeout(submitForm, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [errorMessage, submitForm]);

  return form;
}
