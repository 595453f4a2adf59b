import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/ui/Icon';
import { useAppSelector } from '../../../state/hooks';
import { selectIsSelecting } from '../../../state/selectors/listSelectors';
import { layout } from '../../../theme/layout';
import { shadows } from '../../../theme/shadows';
import { radii, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/themes';
import { TabButton } from './TabButton';

const TAB_ICONS: Record<string, IconName> = {
  Domains: 'globe-outline',
  Statistics: 'stats-chart-outline',
  Settings: 'settings-outline',
};

export const TabBar: FC<BottomTabBarProps> = ({
  state,
  navigation,
  insets,
}) => {
  const { colors } = useTheme();
  const isSelecting = useAppSelector(selectIsSelecting);
  if (isSelecting) {
    // The list shows its bulk actions here instead.
    return null;
  }

  const selectTab = (route: Route<string>): void => {
    // `useScrollToTop` listens for this event on the active tab.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={[layout.readableWidth, styles.tabs]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={route.name}
            icon={TAB_ICONS[route.name]}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin lets the screen show behind the rounded corners.
  bar: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.bar,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
});
