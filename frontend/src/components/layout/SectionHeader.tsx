import type { ReactNode } from 'react';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Row } from './Stack';

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row gap="small" style={{ marginTop: SPACING.tiny }}>
      <AppText role="heading" aria-level={2} variant="section" grows>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
