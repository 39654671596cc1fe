import { useState } from 'react';
import { Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Logo, Row } from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { createStyles } from '@/shared/theme';
import { useShellStrings } from '../locales';
import { SideMenu } from './SideMenu';

export function PhoneMenuBar() {
  const t = useShellStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clinic } = useStaffSession();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <Row style={styles.bar}>
      <IconButton icon="menu" label={t('openMenu')} onPress={() => setIsOpen(true)} />
      <Logo size={28} />
      <AppText variant="strong" numberOfLines={1}>
        {clinic.name}
      </AppText>
      {isOpen && (
        <Modal transparent statusBarTranslucent aria-label={clinic.name} onRequestClose={closeMenu}>
          <Row
            flex={1}
            gap="none"
            align="stretch"
            style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            <SideMenu showsLabels onNavigate={closeMenu} />
            <Pressable
              role="button"
              aria-label={t('closeMenu')}
              onPress={closeMenu}
              style={styles.closeArea}
            />
          </Row>
        </Modal>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    padding: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  scrim: { backgroundColor: colors.scrim },
  closeArea: { flex: 1 },
}));
