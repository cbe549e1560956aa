import type { ProviderGroup } from '../../providers';

/** The sections of the provider list and the provider picker, in display order. */
export const providerGroups: readonly ProviderGroup[] = ['hosted', 'local_runner', 'compatible'];
