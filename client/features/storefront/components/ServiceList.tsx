import { storefrontApi, type StorefrontService } from '@loquat/domain/storefront/storefront.api';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmWriteDialog,
  EmptyHint,
  FieldRow,
  FormDialog,
  FormNumber,
  FormSwitch,
  FormText,
  ListRow,
  Money,
  QueryView,
} from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStorefrontStrings } from '../locales';
import { useServices } from '../services/storefront.service';

function ServiceDialog({ service, onClose }: { service?: StorefrontService; onClose: () => void }) {
  const t = useStorefrontStrings();
  const common = useCommonStrings();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useApiForm(service ? storefrontApi.updateService : storefrontApi.createService, {
    defaultValues: service ?? { title: '', price: '', published: true },
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormDialog
      title={service?.title ?? t('addService')}
      form={form}
      onClose={onClose}
      actions={
        service && (
          <Button variant="danger" label={common('delete')} onPress={() => setIsDeleting(true)} />
        )
      }
    >
      <FieldRow>
        <FormText
          basis={280}
          control={control}
          name="title"
          label={t('title')}
          autoFocus={!service}
        />
        <FormNumber basis={120} control={control} name="price" label={t('price')} />
      </FieldRow>
      <FormSwitch control={control} name="published" label={t('showPublicly')} />
      {isDeleting && service && (
        <ConfirmWriteDialog
          title={common('removeNamed', { name: service.title })}
          message={t('deleteHint')}
          confirmLabel={common('delete')}
          endpoint={storefrontApi.deleteService}
          input={{ id: service.id }}
          onSuccess={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormDialog>
  );
}

export function ServiceList({ canEdit }: { canEdit: boolean }) {
  const t = useStorefrontStrings();
  const services = useServices();
  const [dialog, setDialog] = useState<{ service?: StorefrontService }>();
  return (
    <Card
      title={t('services')}
      action={
        canEdit && (
          <Button needsServer icon="plus" label={t('addService')} onPress={() => setDialog({})} />
        )
      }
    >
      <QueryView query={services}>
        {({ items }) => (
          <Column>
            {items.length === 0 && <EmptyHint icon="tag" text={t('noServices')} />}
            {items.map((service) => (
              <ListRow
                key={service.id}
                title={service.title}
                subtitle={service.published ? undefined : t('notPublished')}
                onPress={canEdit ? () => setDialog({ service }) : undefined}
              >
                <Money value={service.price} />
              </ListRow>
            ))}
          </Column>
        )}
      </QueryView>
      {dialog && <ServiceDialog {...dialog} onClose={() => setDialog(undefined)} />}
    </Card>
  );
}
