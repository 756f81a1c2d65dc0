import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Spinner } from '@/components/item/Spinner';
import { FloatingTabs } from '@/components/navigation/FloatingTabs';
import { tw } from '@/constants/theme';
import { countUnread, useCoupons } from '@/hooks/useCompanyLists';
import { ClubScreen } from './club/ClubScreen';
import { CouponsScreen } from './coupons/CouponsScreen';
import { PeopleScreen } from './home/PeopleScreen';
import type { TabParams } from './routes';

// These bring the animation, layout and camera libraries, which Home should not wait for.
const FamilyTreeScreen = lazy(async () => ({ default: (await import('./tree/FamilyTreeScreen')).FamilyTreeScreen }));
const MagnifierScreen = lazy(async () => ({ default: (await import('./camera-screens')).MagnifierScreen }));

const Tabs = createBottomTabNavigator<TabParams>();

function TabPage({ children }: { children: ReactNode }): ReactElement {
  // A browser keeps the other tabs in the page, where the keyboard could still reach them.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[tw`flex-1`, hidden && tw`hidden`]}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const unreadCoupons = countUnread(useCoupons());
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tabs.Screen name="Home" component={PeopleScreen} />
      <Tabs.Screen name="FamilyTree" component={FamilyTreeScreen} />
      <Tabs.Screen name="Coupons" component={CouponsScreen} options={{ tabBarBadge: unreadCoupons }} />
      <Tabs.Screen name="Magnifier" component={MagnifierScreen} />
      <Tabs.Screen name="Club" component={ClubScreen} />
    </Tabs.Navigator>
  );
}
