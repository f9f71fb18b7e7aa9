import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { FilterChips } from '../../components/discovery/FilterChips';
import { MemberGrid } from '../../components/discovery/MemberGrid';
import { PlaceButton } from '../../components/discovery/PlaceButton';
import { useSearchSheets } from '../../components/discovery/useSearchSheets';
import { shadows, sizes, space } from '../../constants/theme';
import { useSearch } from '../../hooks/useFilters';
import { useNearbyMembers } from '../../hooks/useNearbyMembers';
import { whenEmpty } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';

/** So few that the offer at the end of the list can be in view without scrolling. */
const SHORT_LIST = 6;

export function MatchesScreen(): ReactNode {
  const navigation = useNavigation();
  const members = useNearbyMembers();
  const search = useSearch();
  const { sheets, ...controls } = useSearchSheets();
  const quickMatch = {
    icon: 'albums',
    label: t('discovery.quickMatch'),
    onPress: () => navigation.navigate('QuickMatch'),
  } as const;
  // Floating, it would cover the buttons of a short, empty or failed list.
  const floats = members.items.length > SHORT_LIST || whenEmpty(members).state === 'loading';

  return (
    <Screen
      layout="fill"
      title={t('discovery.matches')}
      subtitle={<PlaceButton onPress={controls.openPlace} />}
      action={
        <>
          {!floats && <IconButton {...quickMatch} />}
          <IconButton
            icon="options-outline"
            label={t('discovery.filters.title')}
            onPress={controls.openFilters}
          />
        </>
      }
    >
      <FilterChips onOpen={controls.openFilters} />
      {/* Before the grid, so that a keyboard or screen reader reaches it without passing every tile. */}
      {floats && <Button {...quickMatch} style={styles.quickMatch} />}
      <MemberGrid key={search.key} members={members} controls={controls} />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  quickMatch: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: space.md,
    zIndex: 1,
    paddingHorizontal: space.lg,
    boxShadow: shadows.lifted,
  },
});
