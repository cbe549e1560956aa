interface KeychainOptions {
  service: string;
}

const passwordsByService = new Map<string, string>();

beforeEach(() => passwordsByService.clear());

/** The native module of react-native-keychain. */
export const keychainModule = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }: KeychainOptions, _userName: string, password: string) => {
      passwordsByService.set(service, password);
      return { service };
    }
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }: KeychainOptions) =>
      passwordsByService.has(service) && { service, password: passwordsByService.get(service) }
  ),
  resetGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
    passwordsByService.delete(service),
  getAllGenericPasswordServices: async () => [...passwordsByService.keys()],
};
