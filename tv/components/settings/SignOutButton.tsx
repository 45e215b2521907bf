import { useState } from 'react';
import { signOut } from '@mantel/common/firebase/authService';
import { useServices } from '@/hooks/useServices';
import { TvButton } from '../controls/TvButton';

/** Asks first, because signing in again with a remote takes a while. */
export function SignOutButton() {
  const { firebase } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isConfirming && (
        <TvButton label="Sign out and clear this TV" onPress={() => signOut(firebase)} />
      )}
      <TvButton
        label={isConfirming ? 'Cancel' : 'Sign out'}
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </>
  );
}
