import { PRIVACY_NOTICES } from '@hubmile/core/account/privacyNotice';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/layout/Card';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/useLocale';

export function PrivacyScreen() {
  const { title, sections } = PRIVACY_NOTICES[useLocale().language];
  return (
    <Screen title={title}>
      <ScrollBody>
        {sections.map(({ heading, text }) => (
          <Card key={heading}>
            <AppText role="heading" aria-level={2} variant="cardTitle">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
