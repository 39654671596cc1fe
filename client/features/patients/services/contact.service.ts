import { phoneField } from '@loquat/domain/common/fields';
import { useQuery } from '@tanstack/react-query';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

export interface DeviceContact {
  name: string;
  /** The contact's first valid number. */
  phone: string;
}

async function readContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return contacts.flatMap(({ fullName, phones }) => {
    const phone = phones.map(({ number }) => phoneField.safeParse(number).data).find(Boolean);
    return fullName ? { name: fullName, phone: phone ?? '' } : [];
  });
}

export function useContacts() {
  const permission = useQuery({
    queryKey: ['contacts-permission'],
    queryFn: () => getPermissionsAsync(),
    enabled: Platform.OS !== 'web',
    networkMode: 'always',
    meta: { skipOfflineCache: true },
  });

  /** Asks for access. Resolves to undefined if it is refused. */
  async function requestContacts() {
    const { granted } = await requestPermissionsAsync();
    await permission.refetch();
    return granted ? readContacts() : undefined;
  }

  const isAvailable = permission.data !== undefined && String(permission.data.status) !== 'denied';
  return { isAvailable, requestContacts };
}
