import { useState } from 'react';
import AppButton from '../components/atoms/AppButton';
import ConfirmDialog from '../components/organisms/ConfirmDialog';
import { useAccount } from '../hooks/useAccount';
import { useUnsentCount } from '../hooks/useOutbox';
import useI18n from '../hooks/view/useI18n';

export default function SignOutButton() {
  const { t } = useI18n();
  const { signOut } = useAccount();
  const count = useUnsentCount();
  const [asking, setAsking] = useState(false);
  const label = t('profile.signOut');
  return (
    <>
      <AppButton
        mode="outlined"
        color="danger"
        label={label}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      {asking && (
        <ConfirmDialog
          title={t('profile.signOutTitle')}
          text={t('signIn.unsent', { count })}
          label={label}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
