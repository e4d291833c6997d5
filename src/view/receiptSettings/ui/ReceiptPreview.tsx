import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIGNATURE_CAPTIONS } from '~/entity/tally';
import type { ReceiptSettings } from '~/shared/types';
import { AppText, SectionHeader, SkeletonBar } from '~/shared/ui';

const ROW_WIDTHS = ['w-14', 'w-10', 'w-12'];

/** A wireframe of the PDF that shows where each setting appears. */
export function ReceiptPreview({ businessName, hasSignatureLines }: ReceiptSettings): ReactElement {
  return (
    <View>
      <SectionHeader title="Preview" />
      <View accessible role="summary" className="rounded-panel bg-surface px-6 py-5">
        <View className="gap-2.5 rounded-lg border border-border bg-surface-raised p-4">
          <View className="border-b-2 border-primary pb-2">
            {businessName !== null && (
              <AppText size="caption" weight="bold" color="primary">
                {businessName}
              </AppText>
            )}
            <AppText size="subheading" weight="extrabold">
              Cash count
            </AppText>
          </View>
          {ROW_WIDTHS.map((width) => (
            <View key={width} className="flex-row justify-between">
              <SkeletonBar className="h-2 w-10" />
              <SkeletonBar className={`h-2 ${width}`} />
            </View>
          ))}
          <View className="flex-row items-center justify-between rounded-md border border-primary p-2.5">
            <SkeletonBar className="h-2 w-12" />
            <View className="h-3 w-16 rounded-full bg-primary" />
          </View>
          {hasSignatureLines && (
            <View className="flex-row gap-5 pt-6">
              {SIGNATURE_CAPTIONS.map((caption) => (
                <View key={caption} className="flex-1 border-t border-foreground pt-1">
                  <AppText size="tab" color="muted">
                    {caption}
                  </AppText>
                </View>
              ))}
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
