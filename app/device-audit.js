import DeviceAuditScreen from '../screens/DeviceAuditScreen';

export default DeviceAuditScreen;
