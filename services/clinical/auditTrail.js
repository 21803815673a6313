export function createAuditTrail() {
  return { appendEntry: async () => {}, recordAction: async () => {} };
}
