import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { CORNER } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useIsOffline } from '@/shared/offline/connectivity';
import { createStyles } from '@/shared/theme';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';

/** Falsy entries are left out, so that actions can be conditional. */
type MenuActions = (Action | false | null | undefined)[];

interface PopupMenuProps {
  renderTrigger: (openMenu: () => void) => ReactNode;
  /** Called only while the menu is open, so that a list's rows do not pay for their items. */
  renderItems: (closeMenu: () => void) => ReactNode;
}

export function PopupMenu({ renderTrigger, renderItems }: PopupMenuProps) {
  const t = useCommonStrings();
  const styles = useStyles();
  const triggerRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<{ x: number; y: number }>();
  const closeMenu = () => setAnchor(undefined);
  const openMenu = useLatestCallback(() =>
    triggerRef.current?.measureInWindow((x, y, _width, height) => setAnchor({ x, y: y + height })),
  );

  return (
    <View ref={triggerRef} collapsable={false}>
      {renderTrigger(openMenu)}
      {/* Mounted only while open: a closed Paper menu steals the focus when it mounts. */}
      {anchor && (
        <Menu
          visible
          anchor={anchor}
          onDismiss={closeMenu}
          overlayAccessibilityLabel={t('close')}
          keyboardShouldPersistTaps="handled"
          contentStyle={styles.menu}
        >
          {renderItems(closeMenu)}
        </Menu>
      )}
    </View>
  );
}

export function MenuItems({ actions, onClose }: { actions: MenuActions; onClose: () => void }) {
  const isOffline = useIsOffline();
  return actions
    .filter((action) => !!action)
    .map((action, index) => (
      <Menu.Item
        key={index}
        title={action.label}
        leadingIcon={action.icon}
        disabled={action.disabled || (action.needsServer && isOffline)}
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    ));
}

interface ActionMenuProps {
  actions: MenuActions;
  label?: string;
  icon?: IconName;
  renderTrigger?: PopupMenuProps['renderTrigger'];
}

export function ActionMenu({
  actions,
  label,
  icon = 'more-vertical',
  renderTrigger,
}: ActionMenuProps) {
  const t = useCommonStrings();
  if (!actions.some(Boolean)) return null;
  const renderIconButton = (openMenu: () => void) => (
    <IconButton icon={icon} label={label ?? t('moreActions')} onPress={openMenu} />
  );
  return (
    <PopupMenu
      renderTrigger={renderTrigger ?? renderIconButton}
      renderItems={(closeMenu) => <MenuItems actions={actions} onClose={closeMenu} />}
    />
  );
}

interface SuggestionMenuProps {
  fieldLabel: string;
  suggestions: readonly string[];
  onSelect: (text: string) => void;
}

/** The suffix of a text field that has common values. */
export function SuggestionMenu({ fieldLabel, suggestions, onSelect }: SuggestionMenuProps) {
  const t = useCommonStrings();
  return (
    <ActionMenu
      icon="chevron-down"
      label={t('commonChoices', { name: fieldLabel })}
      actions={suggestions.map((label) => ({ label, onPress: () => onSelect(label) }))}
    />
  );
}

const useStyles = createStyles((colors) => ({
  menu: { borderRadius: CORNER.control, borderWidth: 1, borderColor: colors.divider },
}));
