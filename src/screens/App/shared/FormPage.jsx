import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AppButton from '../../../components/atoms/AppButton';
import PageScrollView from '../../../components/atoms/PageScrollView';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from './ScreenLayout';

/** A page with one form. It closes once the form is `saved`, and asks before losing what she typed. */
export default function FormPage({ title, form, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState();
  usePreventRemove(form.dirty && !form.saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);
  return (
    <ScreenLayout title={title}>
      <PageScrollView>
        {children}
        <AppButton
          label={t('common.submit')}
          busy={form.busy || form.saved}
          onPress={form.submit}
        />
      </PageScrollView>
      {leaving && (
        <ConfirmDialog
          {...t('confirm.leave', { returnObjects: true })}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving()}
        />
      )}
    </ScreenLayout>
  );
}
