import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';

export interface DialogPanelProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Marks a confirmation that loses data. */
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** The content of a centred Overlay: a question, answered with Keep or `confirmLabel`. */
export function DialogPanel(props: DialogPanelProps): ReactElement {
  const { title, message, confirmLabel, isDestructive = false, onConfirm, onClose } = props;
  return (
    <View className="my-10 w-[86%] max-w-[360px] shrink rounded-panel border border-border bg-background p-6">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
        <AppText role="heading" size="heading" weight="extrabold">
          {title}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </ScrollView>
      <View className="mt-5 flex-row flex-wrap gap-2.5">
        <Button label="Keep" variant="secondary" layout="half" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          layout="half"
          onPress={onConfirm}
        />
      </View>
    </View>
  );
}
