import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import type { PageContent, PageDevice } from '@/core/fields/data-page';
import { pageTemplates } from '@/core/fields/default-pages';
import { Banner } from '@/ui/banner';
import { Sheet } from '@/ui/sheet';
import { useServices } from '../use-services';
import { PageRow } from './page-row';

export function AddPageSheet({ device, onClose }: { device: PageDevice; onClose(): void }) {
  const { pages } = useServices();
  const add = useMutation({
    mutationFn: (template: Omit<PageContent, 'id'>) => pages.add(device, template),
    onSuccess(id, { kind }) {
      onClose();
      if (kind === 'fields') router.push(`/pages/${id}`);
    },
  });
  return (
    <Sheet title="Add a page" onClose={onClose}>
      {add.error && (
        <Banner tone="danger" title="Could not add the page" detail={add.error.message} />
      )}
      <View>
        {pageTemplates(device).map((template) => (
          <PageRow
            key={template.name}
            aria-label={`Add ${template.name}`}
            page={template}
            disabled={add.isPending}
            onPress={() => add.mutate(template)}
          />
        ))}
      </View>
    </Sheet>
  );
}
