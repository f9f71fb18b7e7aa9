import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { isTown, useFindPosition, type Place } from '../../hooks/usePlace';
import { t } from '../../i18n';
import { regionText } from '../../i18n/profile';
import { ChoiceCard } from '../common/ChoiceCard';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PositionChoice } from '../place/PositionChoice';
import { TownSearch } from '../place/TownSearch';

interface Props {
  place: Place | undefined;
  onChange: (place: Place) => void;
}

export function FirstPlace({ place, onChange }: Props): ReactNode {
  const [searching, setSearching] = useState(false);
  const find = useFindPosition();
  const town = place && isTown(place) ? place : undefined;
  const question = t('profile.onboarding.finish.where');

  return (
    <View style={styles.section}>
      <Text preset="label" color="textSoft">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.section}>
        <PositionChoice
          selected={place !== undefined && !town}
          finding={find.isPending}
          onPress={() =>
            find.mutate(undefined, { onSuccess: onChange, onError: () => setSearching(true) })
          }
        />
        <ChoiceCard
          icon="business-outline"
          title={town?.name ?? t('profile.place.chooseTown')}
          detail={town ? regionText(town) : t('profile.place.townDetail')}
          selected={town !== undefined}
          onPress={() => {
            find.reset();
            setSearching(true);
          }}
        />
      </View>
      <Text preset="caption" color="textMuted">
        {t('profile.place.privacy')}
      </Text>
      <Sheet
        visible={searching}
        onClose={() => setSearching(false)}
        title={t('profile.place.chooseTown')}
      >
        <InlineError message={find.error?.message} />
        <TownSearch
          autoFocus
          onChoose={(chosen) => {
            onChange(chosen);
            setSearching(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
