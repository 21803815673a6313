import TermsScreen from '../screens/TermsScreen';

export default TermsScreen;
