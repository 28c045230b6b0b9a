import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AppButton from '../../../components/atoms/AppButton';
import PageScrollView from '../../../components/atoms/PageScrollView';
import DraftLine from '../../../components/molecules/DraftLine';
import ErrorLine from '../../../components/molecules/ErrorLine';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from './ScreenLayout';

/**
 * A page with one form from `useDraftForm`. It closes once the form is saved, and asks before losing
 * what she entered. While it cannot be sent, `closedBy` says why, and leaving keeps the draft.
 */
export default function FormPage({ title, form, closedBy, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState();
  usePreventRemove(form.dirty && !form.saved && !closedBy, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  function leave() {
    form.discard();
    navigation.dispatch(leaving);
  }

  return (
    <ScreenLayout title={title}>
      <PageScrollView footer={closedBy && <ErrorLine text={closedBy} detail={t('form.closed')} />}>
        {form.isRestored && <DraftLine state="restored" />}
        {children}
        {!closedBy && (
          <AppButton
            label={t('common.submit')}
            busy={form.busy || form.saved}
            onPress={form.submit}
          />
        )}
      </PageScrollView>
      {leaving && (
        <ConfirmDialog
          {...t('confirm.leave', { returnObjects: true })}
          onConfirm={leave}
          onClose={() => setLeaving()}
        />
      )}
    </ScreenLayout>
  );
}
