import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmationSchema } from '@hubmile/core/account/auth';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { PasswordField } from '../../components/fields/PasswordField';
import { ServerForm } from '../../components/fields/ServerForm';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useHasOpenShift, useServices, useToast } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

const formSchema = resetConfirmationSchema.pick({ password: true });

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const { t } = useLocale();
  const { session } = useServices();
  const showToast = useToast();
  const hasOpenShift = useHasOpenShift();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' }, resolver: zodResolver(formSchema) });

  const savePassword = handleSubmit(async ({ password }) => {
    const previousUserId = session.store.getState().account?.userId;
    await session.resetPassword({ token: route.params.token, password });
    showToast({ tone: 'success', message: t('auth.passwordChanged') });
    // A change of account replaces this screen by itself.
    if (session.store.getState().account?.userId === previousUserId) navigation.goBack();
  });

  return (
    <Screen title={t('auth.newPassword')}>
      <ScrollBody>
        <AppText color="textMuted">{t('auth.resetHint')}</AppText>
        {hasOpenShift && <Banner tone="warning" message={t('auth.resetEndsShift')} />}
        <ServerForm submitLabel={t('auth.savePassword')} onSubmit={savePassword}>
          {(submitForm) => (
            <PasswordField
              control={control}
              name="password"
              label={t('auth.newPassword')}
              hint={t('auth.passwordHint')}
              autoComplete="new-password"
              onSubmitEditing={submitForm}
            />
          )}
        </ServerForm>
      </ScrollBody>
    </Screen>
  );
}
