import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@hubmile/core/account/auth';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { EmailField } from '../../components/fields/EmailField';
import { PasswordField } from '../../components/fields/PasswordField';
import { ServerForm } from '../../components/fields/ServerForm';
import { FormTextField } from '../../components/fields/TextField';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

const formSchema = signUpSchema.omit({ language: true });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t, language } = useLocale();
  const { session } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: zodResolver(formSchema),
  });

  return (
    <Screen title={t('auth.createAccount')}>
      <ScrollBody>
        <AppText color="textMuted">{t('auth.signUpHint')}</AppText>
        <ServerForm
          submitLabel={t('auth.signUp')}
          onSubmit={handleSubmit((values) => session.signUp({ ...values, language }))}
        >
          {(submitForm) => (
            <>
              <FormTextField
                control={control}
                name="displayName"
                label={t('auth.name')}
                icon="person"
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('email')}
              />
              <EmailField
                control={control}
                name="email"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('password')}
              />
              <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                hint={t('auth.passwordHint')}
                autoComplete="new-password"
                onSubmitEditing={submitForm}
              />
            </>
          )}
        </ServerForm>
        <Button variant="ghost" label={t('more.privacy')} onPress={() => navigation.navigate('Privacy')} />
      </ScrollBody>
    </Screen>
  );
}
