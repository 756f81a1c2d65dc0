import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabs } from '@/components/navigation/FloatingTabs';
import { countUnread, useCoupons } from '@/hooks/useCompanyLists';
import { ClubScreen } from './club/ClubScreen';
import { CouponsScreen } from './coupons/CouponsScreen';
import { PeopleScreen } from './home/PeopleScreen';
import { MagnifierScreen } from './magnifier/MagnifierScreen';
import { pageLayout } from './page-layout';
import type { TabParams } from './routes';
import { FamilyTreeScreen } from './tree/FamilyTreeScreen';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const unreadCoupons = countUnread(useCoupons());
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={pageLayout}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tabs.Screen name="Home" getComponent={() => PeopleScreen} />
      <Tabs.Screen name="FamilyTree" getComponent={() => FamilyTreeScreen} />
      <Tabs.Screen name="Coupons" getComponent={() => CouponsScreen} options={{ tabBarBadge: unreadCoupons }} />
      <Tabs.Screen name="Magnifier" getComponent={() => MagnifierScreen} />
      <Tabs.Screen name="Club" getComponent={() => ClubScreen} />
    </Tabs.Navigator>
  );
}
