import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBar } from '~/shared/ui';

const LINE_COUNT = 6;

export function EntrySummarySkeleton(): ReactElement {
  return (
    <Skeleton label="Loading this count">
      <View className="mt-1 gap-3 rounded-panel bg-surface p-[18px]">
        <SkeletonBar className="h-5 w-40" />
        <SkeletonBar className="h-3 w-32" />
        <SkeletonBar className="mt-5 h-9 w-44" />
        <SkeletonBar className="h-3 w-3/4" />
      </View>
      <SkeletonBar className="mx-1 mb-2 mt-4 h-3.5 w-24" />
      <View className="gap-3 rounded-card bg-surface p-4">
        {Array.from({ length: LINE_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center justify-between">
            <SkeletonBar className="h-7 w-24" />
            <SkeletonBar className="h-4 w-16" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
