import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ScreenErrorBoundary } from '../components/states/ScreenErrorBoundary';
import { useApp } from '../hooks/useApp';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { ImportDocumentScreen } from '../screens/documents/ImportDocumentScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { ExpenseEditorScreen } from '../screens/expenses/ExpenseEditorScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { PayrollScreen } from '../screens/fleet/PayrollScreen';
import { FuelCardImportScreen } from '../screens/fuelCards/FuelCardImportScreen';
import { IftaChecksScreen } from '../screens/ifta/IftaChecksScreen';
import { IftaReturnScreen } from '../screens/ifta/IftaReturnScreen';
import { LoadDetailScreen } from '../screens/loads/LoadDetailScreen';
import { LoadEditorScreen } from '../screens/loads/LoadEditorScreen';
import { DeleteAccountScreen } from '../screens/more/DeleteAccountScreen';
import { ExportRecordsScreen } from '../screens/more/ExportRecordsScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { SettingsScreen } from '../screens/more/SettingsScreen';
import { SyncStatusScreen } from '../screens/more/SyncStatusScreen';
import { MyRequestsScreen } from '../screens/requests/MyRequestsScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { OdometerEntryScreen } from '../screens/shiftHistory/OdometerEntryScreen';
import { ShiftDetailScreen } from '../screens/shiftHistory/ShiftDetailScreen';
import { ShiftHistoryScreen } from '../screens/shiftHistory/ShiftHistoryScreen';
import { useTheme } from '../theme/useTheme';
import { AccountProvider } from './AccountProvider';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const account = useStore(useApp().stores.session, (state) => state.account);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useExternalNavigation(isNavigationReady ? navigationRef : null, account);

  const navigationColors = {
    primary: colors.brand,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.dangerSolid,
  };
  const trackScreenView = () => account?.analytics.trackEvent(`screen.${navigationRef.getCurrentRoute()?.name}`);

  return (
    <AccountProvider account={account}>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...DefaultTheme, dark: scheme === 'dark', colors: navigationColors }}
        documentTitle={{ enabled: false }}
        onReady={() => setIsNavigationReady(true)}
        onStateChange={trackScreenView}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          {account ? (
            <Stack.Group navigationKey={account.userId}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="LoadDetail" component={LoadDetailScreen} />
              <Stack.Screen name="LoadEditor" component={LoadEditorScreen} />
              <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
              <Stack.Screen name="FuelCardImport" component={FuelCardImportScreen} />
              <Stack.Screen name="ShiftHistory" component={ShiftHistoryScreen} />
              <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
              <Stack.Screen name="OdometerEntry" component={OdometerEntryScreen} />
              <Stack.Screen name="IftaReturn" component={IftaReturnScreen} />
              <Stack.Screen name="IftaChecks" component={IftaChecksScreen} />
              <Stack.Screen name="Earnings" component={EarningsScreen} />
              <Stack.Screen name="ImportDocument" component={ImportDocumentScreen} />
              <Stack.Screen name="Documents" component={DocumentsScreen} />
              <Stack.Screen name="Fleet" component={FleetScreen} />
              <Stack.Screen name="Payroll" component={PayrollScreen} />
              <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
              <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
              <Stack.Screen name="ExportRecords" component={ExportRecordsScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </Stack.Group>
          ) : (
            <Stack.Group>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </Stack.Group>
          )}
          <Stack.Group navigationKey={account?.userId ?? 'signed-out'}>
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </AccountProvider>
  );
}
