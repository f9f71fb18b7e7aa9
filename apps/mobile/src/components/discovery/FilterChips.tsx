import { savedFilters } from '@td/core/rules/filters';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { DEFAULT_FILTERS, useSaveFilters, type FilterSettings } from '../../hooks/useFilters';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { agesText, identitiesText } from '../../i18n/filters';
import { Chip } from '../common/Chip';

/** The filters in force. One that the member has set clears on a press; the others open the sheet. */
export function FilterChips({ onOpen }: { onOpen: () => void }): ReactNode {
  const profile = useOwnProfile();
  const save = useSaveFilters();
  const filters = savedFilters(profile);

  const chip = (filter: string, unset: string, settings: (keyof FilterSettings)[]): ReactNode => {
    if (settings.every((name) => profile[name] === DEFAULT_FILTERS[name])) {
      return (
        <Chip
          role="button"
          label={unset}
          aria-label={t('discovery.filters.change', { filter: unset })}
          onPress={onOpen}
        />
      );
    }
    const defaults = Object.fromEntries(settings.map((name) => [name, DEFAULT_FILTERS[name]]));
    return (
      <Chip
        role="button"
        selected
        icon="close"
        label={filter}
        aria-label={t('discovery.filters.remove', { filter })}
        onPress={() => save(defaults)}
      />
    );
  };
  const distance = t('discovery.filters.km', { km: filters.km });
  const identities = identitiesText(filters.identities);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chip(agesText(filters), t('discovery.filters.anyAge'), ['filterAgeMin', 'filterAgeMax'])}
      {chip(distance, distance, ['filterDistanceKm'])}
      {chip(identities, identities, ['filterIdentities'])}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: sizes.gutter, paddingBottom: space.xs },
});
