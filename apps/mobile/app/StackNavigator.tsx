import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ReactElement } from 'react';
import { Spinner } from '@/components/item/Spinner';
import { AnnouncementScreen } from './announcements/AnnouncementScreen';
import { AnnouncementsScreen } from './announcements/AnnouncementsScreen';
import { ChangePasswordScreen } from './club/ChangePasswordScreen';
import { DeleteAccountScreen } from './club/DeleteAccountScreen';
import { MemberDetailsScreen } from './club/MemberDetailsScreen';
import { ResetPasswordScreen } from './club/ResetPasswordScreen';
import { SignInScreen } from './club/SignInScreen';
import { CouponScreen } from './coupons/CouponScreen';
import { DeceasedDetailScreen } from './deceased/DeceasedDetailScreen';
import { DeceasedFormScreen } from './deceased/DeceasedFormScreen';
import { MailPreviewScreen } from './notify/MailPreviewScreen';
import { NotifyEmailsScreen } from './notify/NotifyEmailsScreen';
import { QrConfirmScreen } from './qr/QrConfirmScreen';
import type { StackParams } from './routes';
import { ServiceFormScreen } from './services/ServiceFormScreen';
import { ReminderCheckScreen } from './settings/ReminderCheckScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import { MemberFormScreen } from './tree/MemberFormScreen';
import { FaultReportsScreen } from './your-data/FaultReportsScreen';
import { HeldDataScreen } from './your-data/HeldDataScreen';
import { YourDataScreen } from './your-data/YourDataScreen';

const QrScanScreen = lazy(async () => ({ default: (await import('./camera-screens')).QrScanScreen }));

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Suspense fallback={<Spinner />}>{children}</Suspense>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="DeceasedDetail" component={DeceasedDetailScreen} />
      <Stack.Screen name="DeceasedForm" component={DeceasedFormScreen} />
      <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />

      <Stack.Screen name="NotifyEmails" component={NotifyEmailsScreen} />
      <Stack.Screen name="MailPreview" component={MailPreviewScreen} />

      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MemberDetails" component={MemberDetailsScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />

      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="HeldData" component={HeldDataScreen} />
      <Stack.Screen name="FaultReports" component={FaultReportsScreen} />

      <Stack.Screen name="QrScan" component={QrScanScreen} />
      <Stack.Screen name="QrConfirm" component={QrConfirmScreen} />
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen name="Announcement" component={AnnouncementScreen} />
      <Stack.Screen name="Coupon" component={CouponScreen} />

      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    </Stack.Navigator>
  );
}
