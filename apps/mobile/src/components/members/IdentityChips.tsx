import { coveredIdentities, covers, IDENTITIES, type Identity } from '@td/core/rules/identity';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Chip, ChipGroup } from '../common/Chip';

interface Props {
  label: string;
  value: Identity[];
  onChange: (identities: Identity[]) => void;
  /** Leads with a chip that chooses all of them. */
  withEveryone?: boolean;
}

/** A chip is on whenever its members are taken in, also by way of a broader choice. */
export function IdentityChips({ label, value, onChange, withEveryone }: Props): ReactNode {
  const covered = coveredIdentities(value);
  const hasEveryone = covered.length === IDENTITIES.length;

  const toggle = (identity: Identity): void => {
    if (!covered.includes(identity)) onChange([...value, identity]);
    // A broader choice that includes it has to go too, but what else it included stays.
    else onChange(covered.filter((choice) => !covers([choice], identity)));
  };

  return (
    <ChipGroup aria-label={label}>
      {withEveryone && (
        <Chip
          label={t('common.everyone')}
          selected={hasEveryone}
          onPress={() => onChange(hasEveryone ? [] : [...IDENTITIES])}
        />
      )}
      {IDENTITIES.map((identity) => (
        <Chip
          key={identity}
          label={t(`common.identities.${identity}`)}
          selected={covered.includes(identity)}
          onPress={() => toggle(identity)}
        />
      ))}
    </ChipGroup>
  );
}
