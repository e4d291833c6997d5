import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '../../lib';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface StatusViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A full-screen empty or error state with the one action that leaves it. */
export function StatusView(props: StatusViewProps): ReactElement {
  const { illustration, title, message, actionLabel, onAction } = props;
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-6">
      {illustration}
      <AppText role="heading" size="heading" weight="extrabold" className="mt-6 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 max-w-[300px] text-center">
        {message}
      </AppText>
      <View className="mt-6">
        <Button size="wide" label={actionLabel} onPress={onAction} />
      </View>
    </ScrollView>
  );
}

const STATUS_ICON_BACKGROUNDS = { primary: 'bg-primary-soft', danger: 'bg-danger-soft' };

interface StatusIconProps {
  name: IconName;
  color?: keyof typeof STATUS_ICON_BACKGROUNDS;
}

export function StatusIcon({ name, color = 'primary' }: StatusIconProps): ReactElement {
  const background = STATUS_ICON_BACKGROUNDS[color];
  return (
    <View className={`h-24 w-24 items-center justify-center rounded-full ${background}`}>
      <Icon name={name} size={44} color={color} />
    </View>
  );
}
