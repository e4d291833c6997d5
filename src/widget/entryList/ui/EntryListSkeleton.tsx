import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBar } from '~/shared/ui';

const CARD_COUNT = 7;

export function EntryListSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading saved counts">
      <SkeletonBar className="mx-1 mb-2 mt-2.5 h-3.5 w-24" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} className="mb-2.5 gap-2.5 rounded-card bg-surface p-4">
          <View className="flex-row items-center justify-between">
            <SkeletonBar className="h-4 w-36" />
            <SkeletonBar className="h-5 w-20" />
          </View>
          <SkeletonBar className="h-3 w-24" />
          <SkeletonBar className="mt-1 h-1.5" />
          <SkeletonBar className="h-3 w-2/3" />
        </View>
      ))}
    </Skeleton>
  );
}
