import type { PagesPlatform } from '@/features/pages/platform';

export function nativePagesPlatform(): PagesPlatform {
  return {} as PagesPlatform;
}
