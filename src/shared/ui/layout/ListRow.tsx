import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from '../controls/PressableScale';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

export interface RowContentProps {
  icon: IconName;
  title: string;
  summary: string;
}

/** An icon, a title and a summary, for a parent that lays its children out in a row. */
export function RowContent({ icon, title, summary }: RowContentProps): ReactElement {
  return (
    <>
      <IconTile name={icon} />
      <View className="flex-1">
        <AppText weight="bold">{title}</AppText>
        <AppText size="caption" color="muted">
          {summary}
        </AppText>
      </View>
    </>
  );
}

export function InfoRow(content: RowContentProps): ReactElement {
  return (
    <View accessible className={ROW_CLASS_NAME}>
      <RowContent {...content} />
    </View>
  );
}

interface LinkRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function LinkRow({ onPress, isDisabled = false, ...content }: LinkRowProps): ReactElement {
  return (
    <PressableScale
      onPress={() => onPress()}
      disabled={isDisabled}
      className={clsx(ROW_CLASS_NAME, isDisabled && 'opacity-50')}>
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </PressableScale>
  );
}
