import HistoryScreen from '../../screens/HistoryScreen';

export default HistoryScreen;
