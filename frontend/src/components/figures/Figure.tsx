import type { ReactNode } from 'react';
import { TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Column, Row } from '../layout/Stack';

interface FigureProps {
  label: string;
  value: string;
  variant?: keyof typeof TYPOGRAPHY;
  isOnHero?: boolean;
}

/** A value under its label. */
export function Figure({ label, value, variant = 'amount', isOnHero }: FigureProps) {
  return (
    <Column gap="none" accessible role="group" aria-label={`${label}: ${value}`} style={{ maxWidth: '100%' }}>
      <AppText variant="hint" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
        {label}
      </AppText>
      <AppText variant={variant} color={isOnHero ? 'onPrimary' : 'text'}>
        {value}
      </AppText>
    </Column>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return (
    <Row wraps align="flex-start" justify="space-between">
      {children}
    </Row>
  );
}
