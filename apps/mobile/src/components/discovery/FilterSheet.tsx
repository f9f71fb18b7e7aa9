import { savedFilters } from '@td/core/rules/filters';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  DEFAULT_FILTERS,
  useMemberCount,
  useSaveFilters,
  type FilterSettings,
} from '../../hooks/useFilters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { placeText, showMembersText } from '../../i18n/filters';
import { Button } from '../common/Button';
import { GlassCard } from '../common/GlassCard';
import { SettingsRow } from '../common/SettingsRows';
import { Sheet } from '../common/Sheet';
import { AgeSlider } from './AgeSlider';
import { DistanceSlider } from './DistanceSlider';
import { IdentityFilter } from './IdentityFilter';

interface Props {
  visible: boolean;
  onClose: () => void;
  onChangePlace: () => void;
}

export function FilterSheet({ visible, onClose, onChangePlace }: Props): ReactNode {
  const profile = useOwnProfile();
  const save = useSaveFilters();
  const [changes, setChanges] = useState<Partial<FilterSettings>>({});
  const change = (more: Partial<FilterSettings>): void =>
    setChanges((earlier) => ({ ...earlier, ...more }));

  // Each opening starts from the saved filters.
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setChanges({});
  }

  const { ageMin, ageMax, km, identities } = savedFilters({ ...profile, ...changes });
  const apply = (): void => {
    if (Object.keys(changes).length > 0) save(changes);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('discovery.filters.title')}
      action={
        <Button
          look="link"
          label={t('discovery.filters.reset')}
          onPress={() => change(DEFAULT_FILTERS)}
        />
      }
      footer={<ShowButton changes={changes} onPress={apply} />}
    >
      <AgeSlider
        ageMin={ageMin}
        ageMax={ageMax}
        onChangeMin={(filterAgeMin) => change({ filterAgeMin })}
        onChangeMax={(filterAgeMax) => change({ filterAgeMax })}
      />
      <DistanceSlider value={km} onChange={(filterDistanceKm) => change({ filterDistanceKm })} />
      <IdentityFilter
        value={identities}
        onChange={(filterIdentities) => change({ filterIdentities })}
      />
      <GlassCard style={styles.place}>
        <SettingsRow
          icon={profile.town ? 'business-outline' : 'navigate-outline'}
          title={placeText(profile.town)}
          detail={t(profile.town ? 'discovery.place.useOther' : 'discovery.place.useTown')}
          onPress={onChangePlace}
        />
      </GlassCard>
    </Sheet>
  );
}

/** Apart from the sheet, so that it counts only while the sheet is open. */
function ShowButton({
  changes,
  onPress,
}: {
  changes: Partial<FilterSettings>;
  onPress: () => void;
}): ReactNode {
  const count = useMemberCount(changes);
  const online = useIsOnline();
  if (!online) return <Button disabled label={t('common.offline.banner')} />;
  if (changes.filterIdentities?.length === 0)
    return <Button disabled label={t('discovery.filters.chooseOne')} />;
  return <Button aria-live="polite" label={showMembersText(count)} onPress={onPress} />;
}

const styles = StyleSheet.create({ place: { padding: 0 } });
