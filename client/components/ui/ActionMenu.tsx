import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { CORNER } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useIsOffline } from '@/shared/offline/connectivity';
import { createStyles } from '@/shared/theme';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';

interface ActionMenuProps {
  /** Falsy entries are left out, so that actions can be conditional. */
  actions: (Action | false | null | undefined)[];
  label?: string;
  icon?: IconName;
  renderTrigger?: (openMenu: () => void) => ReactNode;
}

export function ActionMenu({
  actions,
  label,
  icon = 'more-vertical',
  renderTrigger,
}: ActionMenuProps) {
  const t = useCommonStrings();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [triggerView, setTriggerView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<{ x: number; y: number }>();
  const availableActions = actions.filter((action) => !!action);
  if (availableActions.length === 0) return null;

  const openMenu = () =>
    triggerView?.measureInWindow((x, y, _width, height) => setAnchor({ x, y: y + height }));
  return (
    <View ref={setTriggerView} collapsable={false}>
      {renderTrigger ? (
        renderTrigger(openMenu)
      ) : (
        <IconButton icon={icon} label={label ?? t('moreActions')} onPress={openMenu} />
      )}
      {/* Mounted only while open: a closed Paper menu steals the focus when it mounts. */}
      {anchor && (
        <Menu
          visible
          anchor={anchor}
          onDismiss={() => setAnchor(undefined)}
          overlayAccessibilityLabel={t('close')}
          keyboardShouldPersistTaps="handled"
          contentStyle={styles.menu}
        >
          {availableActions.map((action, index) => (
            <Menu.Item
              key={index}
              title={action.label}
              leadingIcon={action.icon}
              disabled={action.disabled || (action.needsServer && isOffline)}
              onPress={() => {
                setAnchor(undefined);
                action.onPress();
              }}
            />
          ))}
        </Menu>
      )}
    </View>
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
