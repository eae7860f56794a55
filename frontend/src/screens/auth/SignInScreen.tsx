import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@hubmile/core/account/auth';
import { LOGO_SVG } from '@hubmile/core/brand/logo';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useStore } from 'zustand';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { EmailField } from '../../components/fields/EmailField';
import { LanguagePills } from '../../components/fields/LanguagePills';
import { PasswordField } from '../../components/fields/PasswordField';
import { ServerForm } from '../../components/fields/ServerForm';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useApp, useHasOpenShift } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const LOGO_SIZE = 80;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useLocale();
  const { services, stores } = useApp();
  const endReason = useStore(stores.session, (state) => state.endReason);
  const hasOpenShift = useHasOpenShift();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(signInSchema),
  });

  return (
    <Screen>
      <ScrollBody>
        <Row justify="flex-end" style={styles.spaced}>
          <LanguagePills onChange={services.session.chooseSignInLanguage} />
        </Row>
        <Column align="center" gap="small" style={styles.spaced}>
          <View aria-hidden>
            <SvgXml xml={LOGO_SVG} width={LOGO_SIZE} height={LOGO_SIZE} />
          </View>
          <AppText role="heading" variant="hero">
            {t('common.appName')}
          </AppText>
          <AppText variant="input" color="textMuted" align="center">
            {t('auth.tagline')}
          </AppText>
        </Column>
        {endReason && <Banner tone="info" message={t(`auth.endReason.${endReason}`)} />}
        {hasOpenShift && <Banner tone="warning" icon="navigate" message={t('auth.shiftStillOpen')} />}
        <ServerForm submitLabel={t('auth.signIn')} onSubmit={handleSubmit(services.session.signIn)}>
          {(submitForm) => (
            <>
              <EmailField
                control={control}
                name="email"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('password')}
              />
              <Column gap="none">
                <PasswordField
                  control={control}
                  name="password"
                  label={t('auth.password')}
                  autoComplete="current-password"
                  onSubmitEditing={submitForm}
                />
                <Row justify="flex-end">
                  <Button
                    variant="ghost"
                    label={t('auth.forgotPassword')}
                    onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
                  />
                </Row>
              </Column>
            </>
          )}
        </ServerForm>
        <Row justify="center" gap="none" wraps>
          <AppText color="textMuted">{t('auth.newHere')}</AppText>
          <Button variant="ghost" label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
        </Row>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingVertical: SPACING.gutter } });
