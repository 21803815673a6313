import VerdictScreen from '../../screens/VerdictScreen';

export default VerdictScreen;
