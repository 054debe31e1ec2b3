import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Text } from '../components';
import { ProductsScreen } from '../features/products/list/ProductsScreen';
import type { TabRoutes } from '../features/routes';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TagsScreen } from '../features/tags/TagsScreen';
import { createStyles, radii, spacing } from '../theme';

const TAB_BAR_HEIGHT = 62;

const TABS = {
  Products: { labelKey: 'products', icon: 'basket-outline', focusedIcon: 'basket' },
  Tags: { labelKey: 'tags', icon: 'tag-multiple-outline', focusedIcon: 'tag-multiple' },
  Settings: { labelKey: 'settings', icon: 'cog-outline', focusedIcon: 'cog' },
} as const satisfies Record<
  keyof TabRoutes,
  { labelKey: string; icon: IconName; focusedIcon: IconName }
>;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => {
        const { labelKey, icon, focusedIcon } = TABS[route.name];
        const label = t(`common.tabs.${labelKey}`);
        return {
          headerShown: false,
          tabBarAccessibilityLabel: label,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
          tabBarIcon: ({ focused }) => (
            <View style={[styles.indicator, focused && styles.focusedIndicator]}>
              <Icon name={focused ? focusedIcon : icon} color={focused ? 'primary' : 'textMuted'} />
            </View>
          ),
          tabBarLabel: ({ focused }) => (
            <Text
              variant="badge"
              color={focused ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </Text>
          ),
        };
      }}
    >
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="Tags" component={TagsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 30,
    borderRadius: radii.pill,
  },
  focusedIndicator: { backgroundColor: colors.primarySoft },
  label: { marginTop: 3 },
}));
