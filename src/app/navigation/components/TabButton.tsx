import type { FC } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { AppPressable } from '../../../components/ui/AppPressable';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import type { IconName } from '../../../components/ui/Icon';
import {
  SPRING_CONFIG,
  TRANSITION_DURATION_MS,
} from '../../../theme/animations';
import { radii, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/themes';

interface Props {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

// React Native maps the tab role to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabButton: FC<Props> = ({ label, icon, isActive, onPress }) => {
  const { tints } = useTheme();
  const color = isActive ? 'primary' : 'textSecondary';
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.5, SPRING_CONFIG) }],
  }));

  return (
    <AppPressable
      role={TAB_ROLE}
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.pill,
            { backgroundColor: tints.primary },
            pillStyle,
          ]}
        />
        <Icon name={icon} size={22} color={color} />
      </View>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconFrame: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { borderRadius: radii.round },
});
