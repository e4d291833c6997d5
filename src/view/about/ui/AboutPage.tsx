import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '~/shared/services';
import { AppText, InfoRow, ListSection, Logo, Screen, StackHeader } from '~/shared/ui';

export function AboutPage(): ReactElement {
  const { system } = useServices();

  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4">
        <View className="items-center py-7">
          <Logo size={88} />
          <AppText role="heading" size="title" weight="extrabold" className="mt-4">
            Ginti
          </AppText>
          <AppText size="small" color="muted" className="mt-1 text-center">
            Cash counter · Version {system.getAppVersion()}
          </AppText>
        </View>
        <ListSection>
          <InfoRow
            icon="cloud-offline-outline"
            title="Works fully offline"
            summary="Ginti never connects to the internet."
          />
          <InfoRow
            icon="phone-portrait-outline"
            title="Your records stay on this phone"
            summary="Nothing is collected or copied to the cloud. You choose what to share."
          />
          <InfoRow
            icon="shield-checkmark-outline"
            title="No account, ads or purchases"
            summary="And no permissions to grant."
          />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}
