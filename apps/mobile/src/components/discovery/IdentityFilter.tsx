import { coveredIdentities, covers, IDENTITIES, type Identity } from '@td/core/rules/identity';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Chip, ChipGroup } from '../common/Chip';
import { FilterSection } from './FilterSection';

interface Props {
  value: Identity[];
  onChange: (identities: Identity[]) => void;
}

/** A chip is on whenever its members would be shown, also by way of a broader choice. */
export function IdentityFilter({ value, onChange }: Props): ReactNode {
  const toggle = (identity: Identity): void => {
    if (!covers(value, identity)) onChange([...value, identity]);
    // A broader choice that includes it has to go too, but what else it included stays.
    else onChange(coveredIdentities(value).filter((choice) => !covers([choice], identity)));
  };

  return (
    <FilterSection title={t('discovery.filters.showMe')}>
      <ChipGroup aria-label={t('discovery.filters.showMe')}>
        {IDENTITIES.map((identity) => (
          <Chip
            key={identity}
            label={t(`common.identities.${identity}`)}
            selected={covers(value, identity)}
            onPress={() => toggle(identity)}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
