import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';

const LIST = { queryKey: ['routes'] };

export function useRouteList() {
  return useQuery({ ...LIST, queryFn: useServices().routes.list });
}

export function useRoute(routeId: string) {
  const { routes } = useServices();
  return useQuery({ queryKey: ['route', routeId], queryFn: () => routes.get(routeId), gcTime: 0 });
}

export function useImport() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: useServices().routes.pickAndImport,
    onSuccess: () => queries.invalidateQueries(LIST),
  });
}

export function useSetActiveRoute() {
  return useAction('Could not change the active route', useServices().routes.setActive);
}

export function useDeleteRoute(onDeleted: () => void) {
  const { routes } = useServices();
  const queries = useQueryClient();
  return useAction('Could not delete the route', async (routeId: string) => {
    await routes.remove(routeId);
    await queries.invalidateQueries(LIST);
    onDeleted();
  });
}
