import { Icon, type IconComponent, Text, useColors } from "@remontada/ui";
import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUser from "lucide-react-native/icons/circle-user";
import House from "lucide-react-native/icons/house";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", labelKey: "common.tabs.home", icon: House },
  { name: "matches", labelKey: "common.tabs.matches", icon: CalendarDays },
  { name: "rankings", labelKey: "common.tabs.rankings", icon: Trophy },
  { name: "friends", labelKey: "common.tabs.friends", icon: Users },
  { name: "profile", labelKey: "common.tabs.profile", icon: CircleUser },
] as const;

function renderIcon(icon: IconComponent, isFocused: boolean): ReactElement {
  return <Icon icon={icon} size={24} color={isFocused ? "primary" : "muted"} />;
}

function renderLabel({ focused, children }: { focused: boolean; children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      fontFamily={focused ? "$bold" : "$semibold"}
      fontSize={10.5}
      color={focused ? "$primary" : "$muted"}
      maxFontSizeMultiplier={1.1}
      marginHorizontal={-5}
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabel: renderLabel,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => renderIcon(icon, focused),
          }}
        />
      ))}
    </Tabs>
  );
}
