import type { Quarter } from '@hubmile/core/calendar/quarter';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Loads' | 'Shift' | 'Ifta' | 'Expenses' | 'More', undefined>;

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { token: string };
  Privacy: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LoadDetail: { loadId: string };
  LoadEditor: { loadId?: string };
  ExpenseEditor: { expenseId?: string; loadId?: string };
  FuelCardImport: undefined;
  ShiftHistory: undefined;
  ShiftDetail: { shiftId: string };
  OdometerEntry: { shiftId?: string; typedValues?: { unitNumber: string; startOdo: string; loadId: string | null } };
  IftaReturn: { quarter: Quarter };
  IftaChecks: { quarter: Quarter };
  Earnings: undefined;
  ImportDocument: undefined;
  Documents: undefined;
  Fleet: undefined;
  Payroll: undefined;
  MyRequests: undefined;
  RequestDetail: { requestId: string };
  Settings: undefined;
  SyncStatus: undefined;
  ExportRecords: { year?: number };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
