import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useOwnProfile } from '../../hooks/useMe';
import { SAVE_PLACE_KEY, useFindPosition, useSavePlace, type Place } from '../../hooks/usePlace';
import { t } from '../../i18n';
import { regionText } from '../../i18n/profile';
import { failureText } from '../../services/api/failure';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PositionChoice } from './PositionChoice';
import { TownSearch } from './TownSearch';

function PlaceChoices({ onSaved }: { onSaved: () => void }): ReactNode {
  const { town } = useOwnProfile();
  const permission = useLocationPermission();
  const find = useFindPosition();
  const save = useSavePlace();

  function choose(place: Place): void {
    // A position that arrives late must not replace a town that was chosen meanwhile.
    find.reset();
    save.mutate(place, { onSuccess: onSaved });
  }

  return (
    <TownSearch onChoose={choose} error={save.error ? failureText(save.error) : undefined}>
      <View style={styles.choices}>
        <PositionChoice
          selected={town === null}
          finding={find.isPending}
          onPress={() => find.mutate(undefined, { onSuccess: choose })}
        />
        <InlineError message={find.error?.message} />
        {find.isError && permission.blocked && (
          <Button
            compact
            look="secondary"
            label={t('profile.place.openSettings')}
            onPress={permission.allow}
          />
        )}
        {town && (
          <Text preset="small" color="cream">
            {t('profile.place.current', { town: town.name, region: regionText(town) })}
          </Text>
        )}
      </View>
    </TownSearch>
  );
}

/** Switches between the phone's position and a town. */
export function PlaceSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactNode {
  const saving = useIsMutating({ mutationKey: SAVE_PLACE_KEY }) > 0;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('profile.place.title')}
      action={saving && <ActivityIndicator aria-label={t('common.loading')} color={colors.cream} />}
    >
      <PlaceChoices onSaved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.lg, paddingTop: space.sm } });
