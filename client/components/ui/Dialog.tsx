import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, CORNER, SPACE } from '@/constants/scales';
import type { RequestFailure } from '@/shared/api/RequestFailure';
import { useCommonStrings } from '@/shared/i18n/locales';
import { createStyles } from '@/shared/theme';
import { AppText } from './AppText';
import { Button, IconButton, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { FailureNotice } from './Notice';

export interface DialogProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  actions?: ReactNode;
  error?: RequestFailure | null;
  /** Set when the content is a list that scrolls by itself. */
  hasList?: boolean;
}

/**
 * Mount it to open it. It uses React Native's Modal because Paper's dialog renders through an
 * asynchronous portal, in which controlled inputs break a Chinese keyboard's composition.
 */
export function Dialog({ title, onClose, children, actions, error, hasList }: DialogProps) {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Portal.Host>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Column
            style={[
              styles.dialog,
              { marginTop: insets.top + SPACE.lg, marginBottom: insets.bottom + SPACE.lg },
            ]}
          >
            <Row justify="space-between" style={styles.header}>
              <AppText variant="heading" role="heading" aria-level={2}>
                {title}
              </AppText>
              <IconButton icon="x" label={t('close')} onPress={onClose} />
            </Row>
            {hasList ? (
              <Column style={[styles.content, styles.list]}>{children}</Column>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            <Column gap="md" style={styles.footer}>
              <FailureNotice error={error} />
              {actions && (
                <Row justify="flex-end" wrap>
                  {actions}
                </Row>
              )}
            </Column>
          </Column>
        </KeyboardAvoidingView>
      </Portal.Host>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  message?: string;
  confirm: ButtonProps;
}

export function ConfirmDialog({ message, confirm, children, ...props }: ConfirmDialogProps) {
  const t = useCommonStrings();
  return (
    <Dialog
      {...props}
      actions={
        <>
          <Button variant="bare" label={t('back')} onPress={props.onClose} />
          <Button variant="danger" {...confirm} />
        </>
      }
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </Dialog>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: CARD_PADDING, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: CARD_PADDING },
  list: { height: 440, flexShrink: 1 },
  footer: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACE.lg },
}));
