import { useState } from 'react';
import TapButton from '../components/atoms/TapButton';
import Question from '../components/organisms/Question';
import useWords from '../hooks/view/useWords';
import { useAccount } from '../hooks/useAccount';
import { useUnsentCount } from '../hooks/useOutbox';

export default function SignOutButton() {
  const { t } = useWords();
  const { signOut } = useAccount();
  const count = useUnsentCount();
  const [asking, setAsking] = useState(false);
  const label = t('profile.signOut');
  return (
    <>
      <TapButton
        mode="outlined"
        color="danger"
        label={label}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Question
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
