import PrivacyScreen from '../screens/PrivacyScreen';

export default PrivacyScreen;
