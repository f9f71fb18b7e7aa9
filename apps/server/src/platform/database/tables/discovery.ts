export type DiscoveryTables = object;
