import ScanScreen from '../../screens/ScanScreen';

export default ScanScreen;
