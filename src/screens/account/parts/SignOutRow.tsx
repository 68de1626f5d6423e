import { useState, type ReactElement } from 'react';
import { ConfirmDialog, ListRow } from '../../../components/common';
import { useSession } from '../../../hooks/useSession';

export function SignOutRow(): ReactElement {
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        label="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="logout"
        title="Sign out?"
        message="Your bookings stay in your account. Reminders and your saved schedule are removed from this phone."
        confirmLabel="Sign out"
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
