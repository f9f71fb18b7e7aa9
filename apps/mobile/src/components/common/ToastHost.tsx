import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '../../constants/theme';
import { useTopOverlay } from '../../store/overlays';
import { hideToast, useToast } from '../../store/toast';
import { announce } from './announce';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;

const ICONS = {
  info: { name: 'information-circle', color: 'cream' },
  success: { name: 'checkmark-circle', color: 'online' },
  error: { name: 'alert-circle', color: 'danger' },
  flirt: { name: 'sparkles', color: 'cream' },
} as const;

/** The root and every overlay have one, and the one in front shows the toast. */
export function ToastHost({ overlayId }: { overlayId?: string }): ReactNode {
  const inFront = useTopOverlay() === overlayId;
  const toast = useToast((state) => (inFront ? state.toast : undefined));
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;
  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      {/* Without an action it lets presses through to the header beneath. */}
      <View role="alert" style={[styles.toast, !action && styles.inert]}>
        <Icon {...ICONS[tone]} />
        <Text preset="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            look="link"
            compact
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.lifted,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
