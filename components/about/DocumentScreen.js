import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ModalScreen } from '../Screen';

/** Shows `children`, then the `{ title, sections: [{ title, paragraphs }] }` at `textKey`. */
export function DocumentScreen({ textKey, children }) {
  const { title, sections } = getText(textKey);
  return (
    <ModalScreen title={title}>
      {children}
      {sections.map((section) => (
        <Card key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ModalScreen>
  );
}
