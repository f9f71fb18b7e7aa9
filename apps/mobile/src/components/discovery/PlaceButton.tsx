import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, textScale } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { placeText } from '../../i18n/filters';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** A header's subtitle that says where the search is centred, and changes it. */
export function PlaceButton({ onPress }: { onPress: () => void }): ReactNode {
  const { town } = useOwnProfile();
  const place = placeText(town);
  return (
    <Touchable
      aria-label={t('discovery.place.change', { place })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={town ? 'location' : 'navigate'} size="xs" />
      <Text
        preset="small"
        color="cream"
        numberOfLines={1}
        maxFontSizeMultiplier={textScale.confined}
        style={styles.place}
      >
        {place}
      </Text>
      <Icon name="chevron-down" size="xs" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-sized target that takes the room of one line.
  button: {
    minHeight: sizes.target,
    marginVertical: -space.md,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  place: { flexShrink: 1 },
});
