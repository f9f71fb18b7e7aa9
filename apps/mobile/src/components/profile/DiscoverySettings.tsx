import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useSaveFilters } from '../../hooks/useFilters';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { placeText } from '../../i18n/filters';
import { SettingsGroup, SettingsRow } from '../common/SettingsRows';
import { DistanceSlider } from '../discovery/DistanceSlider';
import { PlaceSheet } from '../place/PlaceSheet';

export function DiscoverySettings(): ReactNode {
  const { filterDistanceKm, town } = useOwnProfile();
  const saveFilters = useSaveFilters();
  const [slidingKm, setSlidingKm] = useState<number>();
  const [choosingPlace, setChoosingPlace] = useState(false);

  return (
    <SettingsGroup title={t('profile.settings.discovery')}>
      <View style={styles.slider}>
        <DistanceSlider
          value={slidingKm ?? filterDistanceKm}
          onChange={setSlidingKm}
          onCommit={(km) => {
            saveFilters({ filterDistanceKm: km });
            setSlidingKm(undefined);
          }}
        />
      </View>
      <SettingsRow
        icon="location-outline"
        title={t('profile.settings.location')}
        detail={placeText(town)}
        onPress={() => setChoosingPlace(true)}
      />
      <PlaceSheet visible={choosingPlace} onClose={() => setChoosingPlace(false)} />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ slider: { paddingHorizontal: space.lg, paddingTop: space.lg } });
