import type { Entitlement } from '@td/core/rules/entitlement';
import { useMe } from './useMe';

export function useEntitlement(): Entitlement {
  return useMe().entitlement;
}
