import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { t } from '../../i18n';
import { ChoiceCard } from '../common/ChoiceCard';

interface Props {
  selected: boolean;
  finding: boolean;
  onPress: () => void;
}

export function PositionChoice({ selected, finding, onPress }: Props): ReactNode {
  return (
    <ChoiceCard
      icon="navigate-outline"
      title={t('profile.place.usePosition')}
      detail={t(finding ? 'profile.place.finding' : 'profile.place.positionDetail')}
      selected={selected}
      aria-busy={finding}
      trailing={finding && <ActivityIndicator aria-hidden color={colors.cream} />}
      onPress={finding ? undefined : onPress}
    />
  );
}
