import { SUBSTANCES } from '@wary/core/food';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Row';

const CHIP_BY_EU_STATUS = {
  banned: { tone: 'dangerous', icon: 'ban' },
  restricted: { tone: 'suspicious', icon: 'alert-circle' },
  caution: { tone: 'neutral', icon: 'information-circle' },
};

function FlagRow({ flag }) {
  // A newer server may flag a substance that this version's list lacks.
  const substance = SUBSTANCES.find(({ id }) => id === flag.substanceId);
  return (
    <View style={styles.flag} accessible>
      <View style={styles.nameLine}>
        <AppText variant="bodyStrong" style={styles.name}>
          {flag.name}
        </AppText>
        {substance?.eNumber && <AppText tone="secondary">{substance.eNumber}</AppText>}
      </View>
      <View style={styles.chips}>
        <Chip {...CHIP_BY_EU_STATUS[flag.euStatus]} label={getText(`food.euStatuses.${flag.euStatus}`)} />
        {flag.childAlert && <Chip tone="accent" icon="body" label={getText('food.childAlert')} />}
      </View>
      {substance && (
        <AppText variant="hint" tone="secondary">
          {getText(`food.grounds.${substance.ground}`)}
        </AppText>
      )}
    </View>
  );
}

export function SubstanceCard({ product: { flags, ingredientsText } }) {
  if (flags.length === 0) {
    const outcome = ingredientsText ? 'nothingFlagged' : 'noIngredients';
    return (
      <ListCard title={getText('food.substances')}>
        <Row
          icon={ingredientsText ? 'checkmark' : 'help'}
          tone={ingredientsText ? 'safe' : 'neutral'}
          label={getText(`food.${outcome}.label`)}
          hint={getText(`food.${outcome}.hint`, { substanceCount: SUBSTANCES.length })}
        />
      </ListCard>
    );
  }

  return (
    <ListCard title={getText('food.flaggedSubstances', { count: flags.length })}>
      {flags.map((flag) => (
        <FlagRow key={flag.substanceId} flag={flag} />
      ))}
      <AppText variant="hint" tone="secondary" style={styles.notice}>
        {getText('food.notMedicalAdvice')}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  flag: { gap: 6, paddingVertical: 12 },
  nameLine: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  notice: { paddingVertical: 12 },
});
