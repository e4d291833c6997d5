import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pb-1.5 pt-2">
      <AppText role="heading" size="caption" weight="bold" color="muted">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText size="caption" weight="bold" color="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
}
