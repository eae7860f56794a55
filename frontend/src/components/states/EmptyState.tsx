import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { Icon, type IconName } from '../base/Icon';
import { Column } from '../layout/Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={48} />
      </View>
      <Column gap="tiny" style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {hint}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingVertical: 48, paddingHorizontal: SPACING.gutter },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
    backgroundColor: colors.sunken,
  },
  text: { width: '100%', maxWidth: 320 },
}));
