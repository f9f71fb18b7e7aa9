export interface PlatformTables {
  rateLimits: { key: string; uses: number; endsAt: Date };
  jobTurns: { name: string; dueAt: Date };
}
