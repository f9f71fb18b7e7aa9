import { AGE_FILTER } from '@td/core/rules/filters';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { agesText } from '../../i18n/filters';
import { ThumbTrack } from '../common/ThumbTrack';
import { FilterSection } from './FilterSection';

interface Props {
  ageMin: number;
  ageMax: number;
  onChangeMin: (age: number) => void;
  onChangeMax: (age: number) => void;
}

export function AgeSlider({ ageMin, ageMax, onChangeMin, onChangeMax }: Props): ReactNode {
  return (
    <FilterSection title={t('discovery.filters.age')} value={agesText({ ageMin, ageMax })}>
      <ThumbTrack
        {...AGE_FILTER}
        thumbs={[
          {
            label: t('discovery.filters.youngest'),
            value: ageMin,
            valueText: String(ageMin),
            onChange: onChangeMin,
          },
          {
            label: t('discovery.filters.oldest'),
            value: ageMax,
            valueText: ageMax === AGE_FILTER.max ? t('discovery.filters.noLimit') : String(ageMax),
            onChange: onChangeMax,
          },
        ]}
      />
    </FilterSection>
  );
}
