import type { ReactNode } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { openUpgrade } from '../../store/upgrade';
import { Button } from '../common/Button';

/** The plans open over whatever shows this, so a purchase comes back to the flirt as it was left. */
export function MoreFlirtsButton({ look }: { look: 'primary' | 'secondary' }): ReactNode {
  const { vip } = useEntitlement();
  return (
    <Button
      look={look}
      compact={look === 'secondary'}
      label={t(vip ? 'flirts.quota.goUnlimited' : 'flirts.quota.more')}
      onPress={() => openUpgrade('flirts')}
    />
  );
}
