import { FLIRT_KINDS, type FlirtKind } from '@td/core/rules/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GESTURE_ICONS } from './gestures';

interface Props {
  value: FlirtKind;
  onChange: (kind: FlirtKind) => void;
  disabled: boolean;
}

export function GesturePicker({ value, onChange, disabled }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('flirts.sheet.gestures')} style={styles.group}>
      {FLIRT_KINDS.map((kind) => {
        const chosen = kind === value;
        const ink = chosen ? 'cream' : 'textSoft';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`flirts.kind.${kind}`)}
            disabled={disabled && !chosen}
            onPress={() => onChange(kind)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Icon name={`${GESTURE_ICONS[kind]}-outline`} size="lg" />
            <Text preset="small" color={ink}>
              {t(`flirts.kind.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the tiles grow past their least width and wrap into two rows.
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: sizes.disc.md,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.whiteWash,
  },
  chosen: { borderColor: colors.cream, backgroundColor: colors.creamSelected },
});
