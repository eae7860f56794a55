import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { RADII, SIZES } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../layout/Stack';

export interface FieldProps {
  label: string;
  /** The label is still read by screen readers. */
  hidesLabel?: boolean;
  hint?: string;
  icon?: IconName;
  /** A validation code, such as `required`. */
  errorCode?: string;
}

export function FieldFrame({ label, hidesLabel, hint, errorCode, children }: FieldProps & { children: ReactNode }) {
  const { describeValidationCode } = useLocale();
  return (
    <Column gap="tiny">
      {!hidesLabel && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      {children}
      {errorCode ? (
        <AppText role="alert" variant="hint" color="danger">
          {describeValidationCode(errorCode)}
        </AppText>
      ) : (
        Boolean(hint) && (
          <AppText variant="hint" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

export function FieldBox({
  icon,
  errorCode,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap="small" style={[styles.box, isFocused && styles.focused, errorCode !== undefined && styles.invalid]}>
      {icon && <Icon name={icon} />}
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    minHeight: SIZES.input + 2,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // The padding absorbs the thicker border, so the text does not move.
  focused: { paddingHorizontal: 11, borderWidth: 2, borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
}));
