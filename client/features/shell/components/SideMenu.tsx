import { router, usePathname } from 'expo-router';
import { memo } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText, Badge, Column, Icon, Logo, Row, Tile } from '@/components/ui';
import { CONTROL_HEIGHT, CORNER, SPACE } from '@/constants/scales';
import { useWorkCounts } from '@/features/dashboard/services/dashboard.service';
import { useRoleFormat } from '@/features/staff/locales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { createStyles } from '@/shared/theme';
import { useShellStrings } from '../locales';
import { findMenuEntry, MENU_ENTRIES, type MenuEntry } from '../menuEntries';

interface SideMenuProps {
  showsLabels: boolean;
  /** Small labels under the icons, for a tablet that is never wide enough for full ones. */
  showsCaptions?: boolean;
  onNavigate?: () => void;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

function openRoute(href: string, onNavigate?: () => void) {
  onNavigate?.();
  router.navigate(href);
}

const MenuLink = memo(function MenuLink({
  entry,
  count,
  isActive,
  showsLabels,
  showsCaptions,
  onNavigate,
}: SideMenuProps & { entry: MenuEntry; count?: number; isActive: boolean }) {
  const t = useShellStrings();
  const styles = useStyles();
  const color = isActive ? 'text' : 'secondary';
  return (
    <Pressable
      role="link"
      aria-label={[t(entry.label), count].filter(Boolean).join(' ')}
      aria-current={isActive}
      onPress={() => openRoute(entry.href, onNavigate)}
      style={({ pressed }) => [
        styles.link,
        showsCaptions && styles.captionedLink,
        (isActive || pressed) && styles.activeLink,
      ]}
    >
      <Icon name={entry.icon} color={color} size={20} />
      {isActive && !showsCaptions && <View style={styles.activeDot} />}
      {showsCaptions && (
        <AppText color={color} numberOfLines={1} style={styles.caption}>
          {t(entry.label)}
        </AppText>
      )}
      {showsLabels && (
        <AppText
          variant={isActive ? 'strong' : 'body'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {t(entry.label)}
        </AppText>
      )}
      {count ? (
        <View style={[!showsLabels && styles.floatingCount, showsCaptions && styles.insetCount]}>
          <Badge tone="count" label={String(count)} />
        </View>
      ) : null}
    </Pressable>
  );
});

export function SideMenu({ showsLabels, showsCaptions, onNavigate }: SideMenuProps) {
  const t = useShellStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const formatRoles = useRoleFormat();
  const { clinic, staff, isAllowed } = useStaffSession();
  const counts = useWorkCounts().data;
  const activeEntry = findMenuEntry(usePathname());

  return (
    <View
      role="navigation"
      style={[
        styles.menu,
        showsLabels && styles.labelledMenu,
        showsCaptions && styles.captionedMenu,
      ]}
    >
      <Row gap="md" style={styles.identity}>
        <Logo />
        {showsLabels && (
          <Column flex={1}>
            <AppText variant="section">{common('appName')}</AppText>
            <AppText variant="caption" numberOfLines={1}>
              {clinic.name}
            </AppText>
          </Column>
        )}
      </Row>
      <ScrollView contentContainerStyle={!showsCaptions && styles.links}>
        {MENU_ENTRIES.filter(({ permission }) => !permission || isAllowed(permission)).map(
          (entry) => (
            <MenuLink
              key={entry.href}
              entry={entry}
              count={entry.count && counts?.[entry.count]}
              isActive={entry === activeEntry}
              showsLabels={showsLabels}
              showsCaptions={showsCaptions}
              onNavigate={onNavigate}
            />
          ),
        )}
      </ScrollView>
      <Pressable
        role="link"
        aria-label={t('account')}
        onPress={() => openRoute('/account', onNavigate)}
        style={({ pressed }) => [styles.identity, pressed && styles.activeLink]}
      >
        <Row gap="md">
          <Tile label={getInitials(staff.name)} />
          {showsLabels && (
            <Column flex={1}>
              <AppText variant="strong" numberOfLines={1}>
                {staff.name}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {formatRoles(staff)}
              </AppText>
            </Column>
          )}
        </Row>
      </Pressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  menu: {
    width: 73,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  labelledMenu: { width: 224 },
  identity: { paddingHorizontal: 14, paddingVertical: 18 },
  links: { paddingHorizontal: SPACE.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 14,
    paddingRight: SPACE.sm,
    borderRadius: CORNER.control,
  },
  captionedMenu: { width: 92, alignItems: 'center' },
  captionedLink: {
    flexDirection: 'column',
    justifyContent: 'center',
    width: 84,
    minHeight: 54,
    paddingLeft: 0,
    paddingRight: 0,
  },
  caption: { fontSize: 11 },
  insetCount: { right: 4 },
  activeLink: { backgroundColor: colors.tint },
  activeDot: {
    position: 'absolute',
    left: 22,
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.coral,
  },
  label: { flex: 1, marginLeft: SPACE.md },
  floatingCount: { position: 'absolute', top: 0, right: -10, transform: [{ scale: 0.8 }] },
}));
