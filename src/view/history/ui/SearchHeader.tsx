import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_DESCRIPTION_LENGTH } from '~/shared/consts';
import { useAndroidBack } from '~/shared/model';
import { Icon, IconButton, useSharedInputProps } from '~/shared/ui';

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Called for the close button and for Android Back. */
  onClose: () => void;
}

export function SearchHeader({ text, onChangeText, onClose }: SearchHeaderProps): ReactElement {
  const sharedProps = useSharedInputProps('Search');
  useAndroidBack(onClose);

  return (
    <View className="mx-4 mb-1.5 flex-row items-center gap-2 rounded-full border border-border-strong pl-4">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        {...sharedProps}
        role="searchbox"
        value={text}
        onChangeText={onChangeText}
        placeholder="Title, description or amount"
        // Longer text cannot match any entry.
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        className="min-h-11 flex-1 p-0 font-medium text-[16px] text-foreground"
      />
      <IconButton label="Close search" icon="close" color="muted" onPress={onClose} />
    </View>
  );
}
