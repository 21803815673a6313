import CrashScreen from '../screens/CrashScreen';
import RootLayout from '../screens/RootLayout';

// With the anchor, a deep link to a modal screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

export default RootLayout;
