export interface PlayStatisticsTables {
  sessionTuneTotals: { sessionId: string; tuneId: string; playCount: number };
}
