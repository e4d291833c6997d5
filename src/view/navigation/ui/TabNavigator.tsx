import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectEditedEntry, useDraftStore } from '~/entity/draft';
import { useScreenLayout } from '~/shared/theme';
import { AppText, DiscardDialog, Icon } from '~/shared/ui';
import { useEditExit } from '~/widget/editMode';

const TABS = [
  { name: 'index', href: '/', title: 'Counter', icon: 'calculator' },
  { name: 'history', href: '/history', title: 'History', icon: 'time' },
  { name: 'settings', href: '/settings', title: 'Settings', icon: 'settings' },
] as const;

const ICON_AREA_HEIGHT = 40;
const LABEL_HEIGHT = 16;

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  // Android scales line heights by the system font scale, without the app's maximum.
  const { width, fontScale } = useWindowDimensions();
  const { contentWidth } = useScreenLayout();
  const isEditing = useDraftStore(selectEditedEntry) !== null;
  const { requestExit, discardPrompt } = useEditExit();

  return (
    <>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: {
            height: ICON_AREA_HEIGHT + LABEL_HEIGHT * fontScale + insets.bottom,
            paddingHorizontal: (width - contentWidth) / 2,
            elevation: 0,
          },
        }}>
        {TABS.map(({ name, href, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'primary' : 'muted'}
                />
              ),
              tabBarLabel: ({ focused }) => (
                <AppText size="tab" weight="bold" color={focused ? 'primary' : 'muted'}>
                  {title}
                </AppText>
              ),
            }}
            listeners={{
              tabPress: (event) => {
                if (!isEditing || name === 'index') return;
                event.preventDefault();
                requestExit(() => router.navigate(href));
              },
            }}
          />
        ))}
      </Tabs>
      <DiscardDialog prompt={discardPrompt} />
    </>
  );
}
