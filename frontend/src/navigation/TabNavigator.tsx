import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/base/Icon';
import { ScreenErrorBoundary } from '../components/states/ScreenErrorBoundary';
import { useManagedFleet } from '../hooks/useFleet';
import { useLocale } from '../hooks/useLocale';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { IftaScreen } from '../screens/ifta/IftaScreen';
import { LoadsScreen } from '../screens/loads/LoadsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ShiftScreen } from '../screens/shift/ShiftScreen';
import { SIZES, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Loads', component: LoadsScreen, icon: 'cube', titleKey: 'loads.title' },
  { name: 'Shift', component: ShiftScreen, icon: 'speedometer', titleKey: 'shift.title' },
  { name: 'Ifta', component: IftaScreen, icon: 'map', titleKey: 'ifta.title' },
  { name: 'Expenses', component: ExpensesScreen, icon: 'receipt', titleKey: 'expenses.title' },
  { name: 'More', component: MoreScreen, icon: 'ellipsis-horizontal-circle', titleKey: 'more.title' },
] as const;

export function TabNavigator() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pendingCount = useManagedFleet().data?.pendingCount;

  return (
    <Tabs.Navigator
      initialRouteName="Shift"
      backBehavior="initialRoute"
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPOGRAPHY.badge,
          fontFamily: 'System',
          lineHeight: 16,
          marginHorizontal: -SPACING.tiny,
          maxWidth: '120%',
        },
        tabBarStyle: { height: SIZES.tabBar + insets.bottom, paddingTop: SPACING.tiny },
      }}
    >
      {TABS.map(({ name, component, icon, titleKey }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarBadge: (name === 'More' && pendingCount) || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'brand' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
