import type { DataPage } from '@/core/fields/data-page';
import { ConfirmSheet } from '@/ui/sheet';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';

interface Props {
  page: DataPage;
  onClose(): void;
  onDeleted?(): void;
}

export function DeletePageSheet({ page, onClose, onDeleted }: Props) {
  const { pages } = useServices();
  const { run, busy } = useAction('Could not delete the page', () =>
    pages.remove(page.id).finally(onClose).then(onDeleted),
  );
  return (
    <ConfirmSheet
      title="Delete this page?"
      detail={`“${page.name}” will be deleted from your ${page.device}. Your rides stay as they are.`}
      action={{ label: 'Delete', busy, onPress: run }}
      onClose={onClose}
    />
  );
}
