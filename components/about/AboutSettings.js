import { router } from 'expo-router';

import { getText } from '../../locales';
import { ListCard } from '../Card';
import { Row } from '../Row';

const ICON_BY_PAGE = {
  about: 'information-circle-outline',
  privacy: 'hand-left-outline',
  terms: 'document-text-outline',
  licences: 'code-slash-outline',
};

export function AboutSettings() {
  return (
    <ListCard>
      {Object.entries(ICON_BY_PAGE).map(([page, icon]) => (
        <Row
          key={page}
          icon={icon}
          tone="neutral"
          label={getText(`about.${page}.title`)}
          onPress={() => router.push(`/${page}`)}
        />
      ))}
    </ListCard>
  );
}
