import type { Identity } from '@td/core/rules/identity';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { IdentityChips } from '../members/IdentityChips';
import { FilterSection } from './FilterSection';

interface Props {
  value: Identity[];
  onChange: (identities: Identity[]) => void;
}

export function IdentityFilter(props: Props): ReactNode {
  const title = t('discovery.filters.showMe');
  return (
    <FilterSection title={title}>
      <IdentityChips label={title} {...props} />
    </FilterSection>
  );
}
