import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/common/Badge';
import { Divider, Gradient } from '../components/common/Gradient';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { colors, sizes, space } from '../constants/theme';
import { useChatsBadge } from '../hooks/useChatsBadge';
import { useFlirtsBadge } from '../hooks/useFlirtsBadge';
import { useLikesBadge } from '../hooks/useLikesBadge';
import { t } from '../i18n';

const ICONS = {
  Matches: 'grid',
  Likes: 'heart',
  Online: 'radio',
  Chats: 'chatbubbles',
  Me: 'person',
} as const;
type TabName = keyof typeof ICONS;

const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  // Flirts are reached from the Likes page, so they share its badge.
  const badges: Partial<Record<TabName, number>> = {
    Likes: useLikesBadge() + useFlirtsBadge(),
    Chats: useChatsBadge(),
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Divider style={styles.column} />
      <View role="tablist" style={[styles.column, styles.tabs]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            badge={badges[route.name as TabName] ?? 0}
            selected={index === state.index}
            onPress={() => {
              // A list listens for this, to scroll to its top when its own tab is pressed.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  badge: number;
  selected: boolean;
  onPress: () => void;
}

function Tab({ name, badge, selected, onPress }: TabProps): ReactNode {
  const label = t(`common.tabs.${name}`);
  const ink = selected ? 'cream' : 'textSoft';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t('common.withNew', { label, amount: badge }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} color={ink} />
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      </View>
      <Text preset="micro" color={ink} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
      <Gradient name="underline" style={[styles.underline, !selected && styles.hidden]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.target + space.md,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  // Wider than the icon, so that two digits stay on one line.
  badge: {
    position: 'absolute',
    top: -space.sm,
    left: space.md + space.xxs,
    width: sizes.target,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  underline: { width: space.xxl, height: space.xxs },
  hidden: { opacity: 0 },
});
