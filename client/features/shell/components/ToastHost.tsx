import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CORNER } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { hideToast, useToastStore } from '@/shared/toast';

const DURATION_MS = { plain: 4000, open: 8000, retry: 60_000 };

export function ToastHost() {
  const t = useCommonStrings();
  const { toast, toastCount } = useToastStore();
  if (!toast) return null;
  const { text, action } = toast;
  return (
    <Snackbar
      key={toastCount}
      visible
      duration={DURATION_MS[action?.label ?? 'plain']}
      action={action && { ...action, label: t(action.label) }}
      icon="x"
      iconAccessibilityLabel={t('close')}
      onIconPress={hideToast}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 440 },
  toast: { borderRadius: CORNER.control },
});
