import { useMutation } from '@tanstack/react-query';
import { useServices } from '../use-services';

/** Runs a button's work, and shows the cause under `failureTitle` if it fails. */
export function useAction<Input = void>(
  failureTitle: string,
  work: (input: Input) => Promise<unknown>,
): { run: (input: Input) => void; busy: boolean } {
  const { notices } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => work(input),
    onError: notices.failure(failureTitle),
  });
  return { run: mutate, busy: isPending };
}
