import { create } from 'zustand';
import { resetOnSignOut } from './session';

export const PERKS = ['likes', 'chat', 'flirts', 'undo', 'private', 'ads'] as const;
export type Perk = (typeof PERKS)[number];

interface UpgradeState {
  visible: boolean;
  /** Counts the openings, so that each starts again from the plans. */
  opening: number;
  perk: Perk;
  onPurchased?: () => void;
}

export const useUpgrade = create<UpgradeState>(() => ({
  visible: false,
  opening: 0,
  perk: 'likes',
}));
resetOnSignOut(useUpgrade);

/** Offers VIP, leading with `perk`. `onPurchased` runs when the sheet closes after a purchase. */
export function openUpgrade(perk: Perk, onPurchased?: () => void): void {
  useUpgrade.setState(({ opening }) => ({
    visible: true,
    opening: opening + 1,
    perk,
    onPurchased,
  }));
}

export function closeUpgrade({ purchased }: { purchased: boolean }): void {
  const { onPurchased } = useUpgrade.getState();
  useUpgrade.setState({ visible: false, onPurchased: undefined });
  if (purchased) onPurchased?.();
}
