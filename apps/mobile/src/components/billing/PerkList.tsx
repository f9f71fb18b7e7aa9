import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { PERKS, type Perk } from '../../store/upgrade';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

export const PERK_ICONS: Record<Perk, IconName> = {
  likes: 'heart',
  chat: 'chatbubble',
  flirts: 'sparkles',
  undo: 'arrow-undo',
  private: 'eye-off',
  ads: 'ban',
};

export function PerkList({ except }: { except?: Perk }): ReactNode {
  return (
    <View style={styles.list}>
      <Text role="heading" preset="label" color="cream">
        {t(except ? 'billing.plans.also' : 'billing.plans.all')}
      </Text>
      {PERKS.filter((perk) => perk !== except).map((perk) => (
        <View key={perk} style={styles.perk}>
          <Icon name={PERK_ICONS[perk]} size="sm" color="teal" />
          <Text preset="small" color="textSoft" style={styles.words}>
            {t(`billing.perk.${perk}.title`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  perk: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
