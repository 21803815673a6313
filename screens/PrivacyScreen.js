import { DocumentScreen } from '../components/about/DocumentScreen';

export default function PrivacyScreen() {
  return <DocumentScreen textKey="about.privacy" />;
}
