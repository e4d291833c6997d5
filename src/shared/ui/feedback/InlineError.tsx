import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../lib';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" size="caption" color="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
