import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabName } from '@/app/routes';
import { Tappable } from '@/components/button/Tappable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { CountBadge } from '@/components/item/CountBadge';
import { Words } from '@/components/text/Words';
import { glow, tw } from '@/constants/theme';

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  FamilyTree: 'tree',
  Coupons: 'coupon',
  Magnifier: 'magnifier',
  Club: 'card',
};

export function FloatingTabs({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        tw`absolute inset-x-0 bottom-0 items-center px-1.5`,
        { paddingBottom: Math.max(insets.bottom, 10), pointerEvents: 'box-none' },
      ]}
    >
      <View
        role="tablist"
        style={[tw`w-full max-w-[572px] flex-row rounded-[36px] border border-accent bg-bar px-2 py-1.5`, glow.soft]}
      >
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'link' : 'secondary';
          const label = t(`common.tabs.${name as TabName}`);
          const count = Number(descriptors[key]?.options.tabBarBadge ?? 0);
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={count ? t('common.unread', { label, count }) : label}
              onPress={() => navigation.navigate(name)}
              // Only a label of two words can wrap, so only its tab gives way on a narrow phone.
              style={[tw`grow items-center px-0.5`, label.includes(' ') && tw`shrink`]}
            >
              <View
                style={[
                  tw`h-10 w-10 items-center justify-center rounded-full`,
                  selected && tw`border border-accent bg-chip`,
                ]}
              >
                <Icon name={ICONS[name as TabName]} color={tone} />
                <CountBadge count={count} />
              </View>
              <Words type="small" tone={tone} center maxFontSizeMultiplier={1}>
                {label}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
