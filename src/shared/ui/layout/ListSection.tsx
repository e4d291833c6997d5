import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from './SectionHeader';

interface ListSectionProps {
  title?: string;
  detail?: string;
  children: ReactNode;
}

/** A card of rows under an optional header. */
export function ListSection({ title, detail, children }: ListSectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      <View className="rounded-card bg-surface py-1">{children}</View>
    </View>
  );
}
