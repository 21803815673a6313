import RootLayout from '../screens/RootLayout';

// A deep link to a modal screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default RootLayout;
