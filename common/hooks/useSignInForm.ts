import { describeAccountError, NOT_SIGNED_IN_STATUS, signInSchema } from '../account/credentials';
import { signIn } from '../firebase/authService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { useSubmitForm } from './useSubmitForm';

export function useSignInForm(firebase: FirebaseClient) {
  return useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn(firebase, credentials),
    describeError: (error) => `${NOT_SIGNED_IN_STATUS} · ${describeAccountError(error)}`,
  });
}
