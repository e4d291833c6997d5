import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatFace } from '~/shared/lib';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination } from '~/shared/types';
import { IconButton } from '~/shared/ui';

import { DenominationSwitch } from './DenominationSwitch';

const BUTTONS_WIDTH = 78;

export interface CustomRowActions {
  onEdit: (denomination: Denomination) => void;
  onDelete: (denomination: Denomination) => void;
}

interface CustomRowProps extends CustomRowActions {
  denomination: Denomination;
}

/** The buttons are siblings of the switch, because a screen reader skips controls nested in one. */
export function CustomRow({ denomination, onEdit, onDelete }: CustomRowProps): ReactElement {
  const { isNarrow } = useScreenLayout();
  const face = formatFace(denomination);

  return (
    <View className="justify-center">
      <DenominationSwitch
        denomination={denomination}
        reservedWidth={isNarrow ? 0 : BUTTONS_WIDTH}
      />
      <View className={clsx('flex-row', isNarrow ? 'self-end pr-2' : 'absolute right-[68px]')}>
        <IconButton
          label={`Edit ${face}`}
          icon="create-outline"
          color="muted"
          onPress={() => onEdit(denomination)}
        />
        <IconButton
          label={`Delete ${face}`}
          icon="trash-outline"
          color="muted"
          onPress={() => onDelete(denomination)}
        />
      </View>
    </View>
  );
}
