import { DocumentScreen } from '../components/about/DocumentScreen';

export default function TermsScreen() {
  return <DocumentScreen textKey="about.terms" />;
}
