import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/shared/lib';
import { AppText, StatusIcon } from '~/shared/ui';

interface TaskProgressProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

export function TaskProgress({ title, progress }: TaskProgressProps): ReactElement {
  const percent = Math.round(progress * 100);
  useAnnouncement(title);

  return (
    <View className="flex-1 items-center justify-center px-8">
      <StatusIcon name="hourglass-outline" />
      <AppText role="heading" size="heading" weight="extrabold" className="mt-6 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 text-center">
        Keep Ginti open until this finishes.
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mt-6 h-2 w-full max-w-[280px] overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <AppText aria-hidden size="small" weight="bold" color="muted" className="mt-2">
        {percent}%
      </AppText>
    </View>
  );
}
