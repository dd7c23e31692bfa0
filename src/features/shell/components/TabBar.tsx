import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { themedStyles } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';

/** Five names share 320 points. */
const TAB_TEXT_SCALE = 1.15;

export const TABS = [
  { route: 'index', name: 'meals', icon: 'restaurant' },
  { route: 'stool', name: 'stool', icon: 'water' },
  { route: 'patterns', name: 'patterns', icon: 'analytics' },
  { route: 'calendar', name: 'calendar', icon: 'calendar' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(index: number): void {
    const { key, name } = state.routes[index];
    // Lists listen for this, to scroll to their top when their own tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const isShown = index === state.index;
        const tone = isShown ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`shell.tabs.${name}`)}
            aria-selected={isShown}
            style={styles.tab}
            onPress={() => handlePress(index)}
          >
            <Icon name={isShown ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text
              size="small"
              tone={tone}
              isStrong={isShown}
              maxFontSizeMultiplier={TAB_TEXT_SCALE}
              numberOfLines={1}
            >
              {t(`shell.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
}));
