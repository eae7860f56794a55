import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { SPACING, type Tone } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Icon, IconSquare, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Column, Row } from './Stack';

export interface ListRowProps {
  title: string;
  hint?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the right. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the hint. */
  badge?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  hint,
  icon,
  tone = 'brand',
  value,
  leading,
  trailing,
  badge,
  onPress,
  hasChevron = value === undefined,
}: ListRowProps) {
  const { runAction } = useAction(() => onPress?.());
  const content = (
    <Row style={styles.row}>
      {leading}
      {icon && <IconSquare icon={icon} tone={tone} />}
      <Column gap="none" grows>
        <Row gap="none" align="flex-start" wraps>
          <AppText variant="cardTitle" numberOfLines={2} style={[styles.text, styles.title]}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="cardTitle" style={styles.text}>
              {value}
            </AppText>
          )}
        </Row>
        {Boolean(hint) && (
          <AppText variant="hint" color="textMuted">
            {hint}
          </AppText>
        )}
        {Boolean(badge) && (
          <Row wraps gap="tiny" style={styles.badges}>
            {badge}
          </Row>
        )}
      </Column>
      {trailing}
      {onPress && hasChevron && <Icon name="chevron-forward" />}
    </Row>
  );
  return onPress ? <Touchable onPress={runAction}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACING.gap },
  text: { fontSize: 15, maxWidth: '100%' },
  title: { flexGrow: 1, flexBasis: 100, paddingRight: SPACING.small },
  badges: { marginTop: SPACING.tiny },
});
