import { AppText } from './AppText';

export function SectionTitle(textProps) {
  return <AppText variant="section" tone="secondary" role="heading" aria-level={2} {...textProps} />;
}
