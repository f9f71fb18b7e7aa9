import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { OnlineList } from '../../components/discovery/OnlineList';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';

export function OnlineScreen(): ReactNode {
  const { town, filterDistanceKm: km } = useOwnProfile();
  const { granted, blocked, allow } = useLocationPermission();
  const [usingSavedPlace, setUsingSavedPlace] = useState(false);
  const header = {
    title: t('discovery.online.title'),
    subtitle: t('discovery.online.subtitle', { km }),
  };

  if (granted === false && !usingSavedPlace) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="location-outline"
          title={t('discovery.online.permissionTitle')}
          body={t('discovery.online.permissionBody')}
        >
          <Button
            label={t(blocked ? 'discovery.online.openSettings' : 'discovery.online.allow')}
            onPress={allow}
          />
          <Button
            look="secondary"
            label={
              town
                ? t('discovery.online.useTown', { town: town.name })
                : t('discovery.online.useLastPlace')
            }
            onPress={() => setUsingSavedPlace(true)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen layout="fill" {...header}>
      {granted !== undefined && <OnlineList />}
    </Screen>
  );
}
