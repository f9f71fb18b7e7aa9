export interface SafetyTables {
  blocks: { blocker: string; blocked: string; createdAt: Date };
}
