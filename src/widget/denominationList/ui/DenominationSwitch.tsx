import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatFace } from '~/shared/lib';
import type { Denomination } from '~/shared/types';
import { AppText, DenominationBadge, SwitchRow } from '~/shared/ui';

import { useDenominationSwitch } from '../model/useDenominationSwitch';

interface DenominationSwitchProps {
  denomination: Denomination;
  /** The width to keep free between the text and the switch. */
  reservedWidth?: number;
}

export function DenominationSwitch({
  denomination,
  reservedWidth = 0,
}: DenominationSwitchProps): ReactElement {
  const { isOn, setIsOn } = useDenominationSwitch(denomination);
  const face = formatFace(denomination);

  return (
    <SwitchRow label={face} isOn={isOn} onChange={setIsOn}>
      <DenominationBadge value={denomination.value} kind={denomination.kind} />
      <View className="flex-1" style={{ paddingRight: reservedWidth }}>
        <AppText color={isOn ? 'foreground' : 'muted'}>{denomination.name ?? face}</AppText>
      </View>
    </SwitchRow>
  );
}
