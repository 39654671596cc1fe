import type { Link } from '@loquat/domain/common/link';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { CORNER } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { Button, IconButton } from './Button';
import { Column, Row } from './Flex';
import { TextField } from './TextField';

export function CopyField({ label, value }: { label: string; value: string }) {
  const t = useCommonStrings();
  const [copiedValue, setCopiedValue] = useState<string>();
  const isCopied = copiedValue === value;
  async function copyValue() {
    if (await setStringAsync(value)) setCopiedValue(value);
  }
  return (
    <TextField
      readOnly
      label={label}
      value={value}
      suffix={
        <IconButton
          icon={isCopied ? 'check' : 'copy'}
          label={t(isCopied ? 'copied' : 'copy')}
          onPress={copyValue}
        />
      }
    />
  );
}

export function LinkPanel({
  label,
  link,
  children,
}: {
  label: string;
  link: Link;
  children?: ReactNode;
}) {
  const t = useCommonStrings();
  return (
    <Row wrap gap="lg" justify="center">
      <Image source={{ uri: link.qrCode }} aria-label={t('qrCode')} style={styles.qrCode} />
      <Column basis={220} gap="sm">
        <CopyField label={label} value={link.url} />
        <Row wrap>
          <Button
            icon="external-link"
            label={t('open')}
            onPress={() => openBrowserAsync(link.url)}
          />
          {children}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: 140, height: 140, borderRadius: CORNER.small },
});
