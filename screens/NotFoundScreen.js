import { Redirect } from 'expo-router';

// Only a mistyped deep link leads here.
export default function NotFoundScreen() {
  return <Redirect href="/" />;
}
