import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, textScale } from '../../constants/theme';
import { t } from '../../i18n';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_COUNT = 999;

interface Props<Value extends string> {
  segments: readonly {
    value: Value;
    label: string;
    count?: number; /** Shown as a dot, and spoken. */
    news?: string;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  segments,
  value: current,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label, count = 0, news }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === current}
          aria-label={count > 0 ? t('common.withCount', { label, amount: count }) : label}
          accessibilityHint={news}
          onPress={() => onChange(value)}
          style={[styles.segment, value === current && styles.selected]}
        >
          <Text
            preset="label"
            color={value === current ? 'teal' : 'textSoft'}
            centered
            maxFontSizeMultiplier={textScale.confined}
          >
            {label}
          </Text>
          <Badge count={count} max={MAX_COUNT} />
          {news !== undefined && <View style={styles.news} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.whiteWash,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    borderRadius: radius.sm,
  },
  news: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.teal,
  },
  selected: { backgroundColor: colors.whiteSelected },
});
