export function DeviceAuditTool() {
  return null;
}
