import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestSchema } from '@hubmile/core/account/auth';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { postResetRequest } from '../../api/authApi';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { EmailField } from '../../components/fields/EmailField';
import { ServerForm } from '../../components/fields/ServerForm';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useLocale();
  const { send } = useServices();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: route.params, resolver: zodResolver(resetRequestSchema) });

  const requestLink = handleSubmit(async ({ email }) => {
    setRequestedEmail(null);
    await postResetRequest(send, email);
    setRequestedEmail(email);
  });

  return (
    <Screen title={t('auth.forgotPassword')}>
      <ScrollBody>
        <AppText color="textMuted">{t('auth.forgotHint')}</AppText>
        <ServerForm submitLabel={t('auth.sendLink')} onSubmit={requestLink}>
          {(submitForm) => (
            <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
          )}
        </ServerForm>
        {requestedEmail !== null && <Banner tone="success" message={t('auth.linkSent', { email: requestedEmail })} />}
      </ScrollBody>
    </Screen>
  );
}
