import { useState } from 'react';

import licences from '../assets/licences.generated.json';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ModalScreen } from '../components/Screen';
import { getText } from '../locales';

function LicenceCard({ licence, text, works }) {
  const [isTextShown, setIsTextShown] = useState(false);
  return (
    <Card title={licence}>
      {works.map(({ name, copyright }) => (
        <AppText key={name} variant="hintStrong">
          {name}
          <AppText variant="hint" tone="secondary">
            {copyright && `\n${copyright}`}
          </AppText>
        </AppText>
      ))}
      {isTextShown ? (
        <AppText variant="hint">{text}</AppText>
      ) : (
        <Button
          variant="secondary"
          label={getText('about.licences.read')}
          onPress={() => setIsTextShown(true)}
        />
      )}
    </Card>
  );
}

export default function LicencesScreen() {
  const { title, dataTitle, dataCredits } = getText('about.licences');
  return (
    <ModalScreen title={title}>
      <Card title={dataTitle}>
        {dataCredits.map((credit) => (
          <AppText key={credit}>{credit}</AppText>
        ))}
      </Card>
      {licences.map((group) => (
        <LicenceCard key={group.licence} {...group} />
      ))}
    </ModalScreen>
  );
}
