import type { ReactNode } from 'react';
import { useUpgrade, type Perk } from '../../store/upgrade';
import { Sheet } from '../common/Sheet';
import { useUpgradeSteps } from './useUpgradeSteps';

/** Mounted once; `openUpgrade` opens it over any screen or sheet. */
export function UpgradeSheet(): ReactNode {
  const { opening, perk, visible } = useUpgrade();
  return <Upgrade key={opening} perk={perk} visible={visible} />;
}

function Upgrade({ perk, visible }: { perk: Perk; visible: boolean }): ReactNode {
  const { content, ...step } = useUpgradeSteps(perk, visible);
  return (
    <Sheet visible={visible} {...step}>
      {content}
    </Sheet>
  );
}
