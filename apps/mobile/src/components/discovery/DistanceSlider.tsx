import { DISTANCE_FILTER_KM, DISTANCE_STEPS_KM } from '@td/core/rules/filters';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Slider } from '../common/Slider';
import { FilterSection } from './FilterSection';

interface Props {
  /** In kilometres. */
  value: number;
  onChange: (km: number) => void;
  /** Called when the thumb is let go. */
  onCommit?: (km: number) => void;
}

const kmAt = (step: number): number => DISTANCE_STEPS_KM[step] ?? DISTANCE_FILTER_KM.max;
const upTo = (km: number): string => t('discovery.filters.upTo', { km });

export function DistanceSlider({ value, onChange, onCommit }: Props): ReactNode {
  return (
    <FilterSection title={t('discovery.filters.distance')} value={upTo(value)}>
      <Slider
        label={t('discovery.filters.distance')}
        steps={DISTANCE_STEPS_KM.map(upTo)}
        step={DISTANCE_STEPS_KM.findIndex((km) => km >= value)}
        onChange={(step) => onChange(kmAt(step))}
        onCommit={(step) => onCommit?.(kmAt(step))}
      />
    </FilterSection>
  );
}
