import LibrarySweepScreen from '../screens/LibrarySweepScreen';

export default LibrarySweepScreen;
