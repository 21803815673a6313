import AuditTrailScreen from '../screens/AuditTrailScreen';

export default AuditTrailScreen;
