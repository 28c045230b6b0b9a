import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Scroller from '../../../components/atoms/Scroller';
import TapButton from '../../../components/atoms/TapButton';
import Question from '../../../components/organisms/Question';
import useWords from '../../../hooks/view/useWords';
import Frame from './Frame';

/** A page with one form. It closes once the form is `saved`, and asks before losing what she typed. */
export default function FormPage({ title, form, children }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState();
  usePreventRemove(form.dirty && !form.saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);
  return (
    <Frame title={title}>
      <Scroller>
        {children}
        <TapButton
          label={t('common.submit')}
          busy={form.busy || form.saved}
          onPress={form.submit}
        />
      </Scroller>
      {leaving && (
        <Question
          {...t('ask.leave', { returnObjects: true })}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving()}
        />
      )}
    </Frame>
  );
}
