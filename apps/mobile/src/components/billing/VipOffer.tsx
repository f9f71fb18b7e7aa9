import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { openUpgrade, type Perk } from '../../store/upgrade';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  perk: Perk;
  title: string;
  body: string;
  action: string;
}

/** A cream card whose button opens the plans. */
export function VipOffer({ perk, title, body, action }: Props): ReactNode {
  return (
    <View style={styles.card}>
      <Text role="heading" preset="heading" color="onAccent">
        {title}
      </Text>
      <Text preset="small" color="onAccent">
        {body}
      </Text>
      <Button look="dark" label={action} onPress={() => openUpgrade(perk)} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.cream,
  },
  button: { marginTop: space.sm },
});
