import LicencesScreen from '../screens/LicencesScreen';

export default LicencesScreen;
