import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { useSaveFilters, useWidening } from '../../hooks/useFilters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { wideningTexts } from '../../i18n/filters';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import type { SearchControls } from './useSearchSheets';

interface Props {
  icon?: IconName;
  title: string;
  controls: SearchControls;
}

/** Where the members run out: the smallest change that finds more, or else another town. */
export function WidenOffer({ icon, title, controls }: Props): ReactNode {
  const { data: widening, isError, isPaused } = useWidening();
  const save = useSaveFilters();
  const online = useIsOnline();
  const changeFilters = (
    <Button
      look="secondary"
      label={t('discovery.widen.changeFilters')}
      onPress={controls.openFilters}
    />
  );

  if (widening) {
    const { found, action } = wideningTexts(widening);
    const { ageMin, ageMax, km } = widening;
    return (
      <EmptyState icon={icon} title={title} body={found}>
        <Button
          label={action}
          disabled={!online}
          onPress={() => save({ filterAgeMin: ageMin, filterAgeMax: ageMax, filterDistanceKm: km })}
        />
        {changeFilters}
      </EmptyState>
    );
  }
  if (widening === null) {
    return (
      <EmptyState icon={icon} title={title} body={t('discovery.widen.nothingHelps')}>
        <Button label={t('discovery.widen.anotherTown')} onPress={controls.openPlace} />
        {changeFilters}
      </EmptyState>
    );
  }
  return isError || isPaused ? (
    <EmptyState icon={icon} title={title} body={t('discovery.widen.failed')}>
      {changeFilters}
    </EmptyState>
  ) : (
    <EmptyState icon={icon} title={title} body={t('discovery.widen.looking')}>
      <Skeleton style={styles.button} />
      <Skeleton style={styles.button} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { height: sizes.control } });
