import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBlock, useUnmatch } from '../../hooks/useBlocks';
import { t } from '../../i18n';
import { confirm } from '../../store/dialog';
import { showFailure, showToast } from '../../store/toast';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { SettingsRow } from '../common/SettingsRows';
import { Sheet } from '../common/Sheet';

interface MenuAction {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  onPress: () => void;
}

interface Props {
  member: { id: string; displayName: string };
  /** Adds Unmatch. */
  matched?: boolean;
  /** Listed first. */
  extraActions?: MenuAction[];
  /** Called once the member is blocked or unmatched, so that a screen about them can close. */
  onGone?: () => void;
  look?: ComponentProps<typeof IconButton>['look'];
}

const ICONS = { unmatch: 'heart-dislike-outline', block: 'ban-outline' } as const;

/** The "…" button, with Unmatch, Block and Report. */
export function MemberMenu({ member, matched, extraActions = [], onGone, look }: Props): ReactNode {
  const navigation = useNavigation();
  // By id, so that a recycled row never shows the menu that was opened for another member.
  const [openFor, setOpenFor] = useState<string>();
  const partings = { unmatch: useUnmatch(), block: useBlock() };
  const name = member.displayName;

  async function part(way: keyof typeof partings): Promise<void> {
    const confirmed = await confirm({
      icon: ICONS[way],
      title: t(`safety.${way}.title`, { name }),
      message: t(`safety.${way}.message`),
      confirmLabel: t(`safety.menu.${way}`),
      destructive: true,
    });
    if (!confirmed) return;
    await partings[way].mutateAsync(member.id);
    showToast({ message: t(`safety.${way}.done`, { name }), tone: 'success' });
    onGone?.();
  }

  const parting = (way: keyof typeof partings): MenuAction => ({
    icon: ICONS[way],
    label: t(`safety.menu.${way}`),
    detail: t(`safety.menu.${way}Detail`),
    danger: way === 'block',
    onPress: () => void part(way).catch(showFailure),
  });
  const report: MenuAction = {
    icon: 'flag-outline',
    label: t('safety.menu.report'),
    detail: t('safety.menu.reportDetail'),
    danger: true,
    onPress: () => navigation.navigate('Report', { memberId: member.id }),
  };
  const actions = [
    ...extraActions,
    ...(matched ? [parting('unmatch')] : []),
    parting('block'),
    report,
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        look={look}
        label={t('safety.menu.open', { name })}
        onPress={() => setOpenFor(member.id)}
      />
      <Sheet visible={openFor === member.id} onClose={() => setOpenFor(undefined)} title={name}>
        <View style={styles.rows}>
          {actions.map(({ label, onPress, ...row }) => (
            <SettingsRow
              key={label}
              {...row}
              title={label}
              aria-label={label}
              accessibilityHint={row.detail}
              trailing={false}
              onPress={() => {
                setOpenFor(undefined);
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
