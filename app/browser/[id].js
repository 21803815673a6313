import SafeBrowserScreen from '../../screens/SafeBrowserScreen';

export default SafeBrowserScreen;
