import type { LineDraft } from '@loquat/domain/visits/draft';
import { memo, useRef } from 'react';
import { Pressable, TextInput } from 'react-native';
import {
  ActionMenu,
  AppText,
  Column,
  FieldRow,
  Icon,
  IconButton,
  Row,
  SELECT_ON_FOCUS,
  SuggestionMenu,
  TextField,
} from '@/components/ui';
import { CORNER, FONT, MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { createStyles } from '@/shared/theme';
import type { LineStatus } from '../hooks/useLineStatusFormat';
import { COMMON_USAGES, usePrescriptionStrings } from '../locales';

export interface LineProps extends LineStatus {
  line: LineDraft;
  autoFocus: boolean;
  /** `changes` null removes the line. */
  onEdit: (key: string, changes: Partial<LineDraft> | null) => void;
  onSubmit: () => void;
}

/** Enter moves the focus itself, so the keyboard must stay open. */
const NUMBER_INPUT_PROPS = {
  inputMode: 'decimal',
  enterKeyHint: 'next',
  ...SELECT_ON_FOCUS,
  blurOnSubmit: false,
  maxLength: 10,
} as const;

export function HerbTile({
  line,
  label,
  statusText,
  tone,
  autoFocus,
  onEdit,
  onSubmit,
}: LineProps) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const language = useLanguage();
  const actions = [
    { label: t('remove'), onPress: () => onEdit(line.key, null) },
    ...COMMON_USAGES.decoction[language].map((usage) => ({
      label: usage,
      onPress: () => onEdit(line.key, { usage }),
    })),
    line.usage !== '' && {
      label: t('noDecoctionNote'),
      onPress: () => onEdit(line.key, { usage: '' }),
    },
  ];
  return (
    <Column
      role="group"
      aria-label={line.name}
      style={[styles.box, styles.tile, tone && styles[tone]]}
    >
      <Row gap="xs" style={styles.herbControls}>
        <Column flex={1}>
          <ActionMenu
            actions={actions}
            renderTrigger={(openMenu) => (
              <Pressable
                role="button"
                aria-label={common('actionsFor', { name: line.name })}
                onPress={openMenu}
                style={({ pressed }) => [styles.herbName, pressed && styles.pressed]}
              >
                <AppText variant="section" color={tone}>
                  {label}
                </AppText>
                <Icon name="chevron-down" size={14} />
              </Pressable>
            )}
          />
        </Column>
        <TextInput
          {...NUMBER_INPUT_PROPS}
          aria-label={t('doseOf', { name: line.name })}
          autoFocus={autoFocus}
          value={line.dose}
          onChangeText={(dose) => onEdit(line.key, { dose })}
          onSubmitEditing={onSubmit}
          style={styles.dose}
        />
        <AppText color={tone}>{line.unit}</AppText>
      </Row>
      <AppText variant="caption" color={tone}>
        {tone ? joinDetails(line.usage, statusText) : line.usage || statusText}
      </AppText>
    </Column>
  );
}

const UsageField = memo(function UsageField({
  lineKey,
  value,
  onEdit,
}: { lineKey: string; value: string } & Pick<LineProps, 'onEdit'>) {
  const t = usePrescriptionStrings();
  const language = useLanguage();
  const changeUsage = (usage: string) => onEdit(lineKey, { usage });
  return (
    <TextField
      label={t('usage')}
      value={value}
      onChangeText={changeUsage}
      basis={160}
      flex={4}
      maxLength={200}
      suffix={
        <SuggestionMenu
          fieldLabel={t('usage')}
          suggestions={COMMON_USAGES.western[language]}
          onSelect={changeUsage}
        />
      }
    />
  );
});

export function WesternLine({
  line,
  label,
  totalText,
  statusText,
  tone,
  autoFocus,
  onEdit,
  onSubmit,
}: LineProps) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const timesRef = useRef<TextInput>(null);
  const daysRef = useRef<TextInput>(null);
  const bindField = (field: 'dose' | 'timesPerDay' | 'days') => ({
    label: t(field),
    value: line[field],
    onChangeText: (value: string) => onEdit(line.key, { [field]: value }),
  });
  return (
    <Column
      role="group"
      aria-label={line.name}
      gap="xs"
      style={[styles.box, styles.western, tone && styles[tone]]}
    >
      <Row>
        <Row flex={1} wrap justify="space-between">
          <Column basis={160}>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="caption" color={tone}>
              {statusText}
            </AppText>
          </Column>
          <AppText variant="strong">{totalText}</AppText>
        </Row>
        <IconButton
          icon="x"
          label={common('removeNamed', { name: line.name })}
          onPress={() => onEdit(line.key, null)}
        />
      </Row>
      <FieldRow gap="sm">
        <TextField
          {...NUMBER_INPUT_PROPS}
          {...bindField('dose')}
          basis={112}
          suffix={line.unit}
          autoFocus={autoFocus}
          onSubmitEditing={() => timesRef.current?.focus()}
        />
        <TextField
          {...NUMBER_INPUT_PROPS}
          {...bindField('timesPerDay')}
          width={88}
          ref={timesRef}
          onSubmitEditing={() => daysRef.current?.focus()}
        />
        <TextField
          {...NUMBER_INPUT_PROPS}
          {...bindField('days')}
          width={58}
          ref={daysRef}
          onSubmitEditing={onSubmit}
        />
        <UsageField lineKey={line.key} value={line.usage} onEdit={onEdit} />
      </FieldRow>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  tile: { flexGrow: 1, paddingBottom: 6 },
  western: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningFill },
  error: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  herbName: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
  // The status line overlaps the padding that makes the controls large enough to tap.
  herbControls: { marginBottom: -SPACE.sm, zIndex: 1 },
  pressed: { opacity: 0.5 },
  dose: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.small,
    color: colors.text,
    fontFamily: FONT.semibold,
    fontSize: 16,
    textAlign: 'right',
  },
}));
