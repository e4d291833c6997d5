import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../lib';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface NoticeProps {
  message: string;
}

/** A consequence or a limit that the user should know before acting. */
export function Notice({ message }: NoticeProps): ReactElement {
  useAnnouncement(message);

  return (
    <View className="w-full flex-row items-center gap-2.5 rounded-control bg-warning-soft px-3.5 py-2.5">
      <Icon name="information-circle-outline" color="warning" />
      <AppText size="small" color="warning" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
