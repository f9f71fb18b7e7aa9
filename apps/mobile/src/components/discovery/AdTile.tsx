import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ad } from '../../constants/ads';
import { colors, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { openUpgrade } from '../../store/upgrade';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_TEXT_SCALE = 1.2;

/** The size of a member's tile, so that it leaves no gap in the grid, and unmistakably not one. */
export function AdTile({ ad: { perk, icon } }: { ad: Ad }): ReactNode {
  const title = t(`discovery.ads.${perk}`);
  return (
    <Touchable
      aria-label={t('discovery.ads.spoken', { title })}
      onPress={() => openUpgrade(perk)}
      style={styles.tile}
    >
      <View style={styles.line}>
        <Tag label={t('discovery.ads.label')} tone="dark" />
        <Icon name={icon} size="lg" color="onAccent" />
      </View>
      <Text
        preset="strong"
        color="onAccent"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {title}
      </Text>
      <View style={styles.line}>
        <Text preset="label" color="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('discovery.ads.action')}
        </Text>
        <Icon name="arrow-forward" size="sm" color="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: sizes.tileRatio,
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.cream,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
