import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/shared/lib';
import { useAndroidBack } from '~/shared/model';
import { AppText, Button, Icon } from '~/shared/ui';

interface EditBannerProps {
  title: string;
  /** Called for the Cancel button and for Android Back. */
  onCancel: () => void;
}

export function EditBanner({ title, onCancel }: EditBannerProps): ReactElement {
  useAndroidBack(onCancel);
  useAnnouncement(`Editing ${title}`);

  return (
    <View className="mx-4 mb-1 min-h-[52px] flex-row items-center gap-2.5 rounded-card bg-warning-soft py-1 pl-3.5 pr-2">
      <Icon name="create-outline" color="warning" />
      <View accessible role="heading" className="flex-1">
        <AppText size="caption" color="warning">
          Editing
        </AppText>
        <AppText weight="bold" color="warning" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      <Button label="Cancel" variant="raised" size="pill" onPress={onCancel} />
    </View>
  );
}
