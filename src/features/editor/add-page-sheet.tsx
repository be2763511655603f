import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import {
  copyPage,
  type DataPage,
  type PageContent,
  type PageDevice,
} from '@/core/fields/data-page';
import { pageTemplates } from '@/core/fields/default-pages';
import { Banner } from '@/ui/banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useServices } from '../use-services';
import { PageRow } from './page-row';

interface Props {
  device: PageDevice;
  existingPages: DataPage[];
  onClose(): void;
}

export function AddPageSheet({ device, existingPages, onClose }: Props) {
  const { pages } = useServices();
  const add = useMutation({
    mutationFn: (template: Omit<PageContent, 'id'>) => pages.add(device, template),
    onSuccess(id, { kind }) {
      onClose();
      if (kind === 'fields') router.push(`/pages/${id}`);
    },
  });
  const copyablePages = existingPages.filter(({ kind }) => kind === 'fields');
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
      {copyablePages.length > 0 && (
        <View>
          <Text role="heading" aria-level={2} variant="label" color="muted">
            Or copy one of yours
          </Text>
          {copyablePages.map((page) => (
            <PageRow
              key={page.id}
              aria-label={`Copy ${page.name}`}
              page={page}
              disabled={add.isPending}
              onPress={() => add.mutate(copyPage(page))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
