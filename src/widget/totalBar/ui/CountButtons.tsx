import type { ReactElement } from 'react';

import { selectCanSave, useDeferredDraft } from '~/entity/draft';
import type { PanelAppearance } from '~/entity/tally';
import type { ExclusiveAction } from '~/shared/lib';
import { Button } from '~/shared/ui';

interface SaveButtonProps {
  appearance: PanelAppearance;
  isCompact: boolean;
  onPress: () => void;
}

export function SaveButton({ appearance, isCompact, onPress }: SaveButtonProps): ReactElement {
  const canSave = useDeferredDraft(selectCanSave);
  return (
    <Button
      label="Save"
      variant={canSave ? appearance.primaryButton : appearance.secondaryButton}
      size={isCompact ? 'toolbar' : 'bar'}
      layout={isCompact ? 'main' : 'half'}
      isDisabled={!canSave}
      onPress={onPress}
    />
  );
}

interface ShareButtonProps {
  appearance: PanelAppearance;
  action: ExclusiveAction;
}

export function ShareButton({ appearance, action }: ShareButtonProps): ReactElement {
  const canSave = useDeferredDraft(selectCanSave);
  return (
    <Button
      label="Share Tally"
      icon="share-social-outline"
      variant={appearance.secondaryButton}
      size="bar"
      layout="half"
      isDisabled={!canSave}
      isBusy={action.isRunning}
      onPress={action.run}
    />
  );
}
