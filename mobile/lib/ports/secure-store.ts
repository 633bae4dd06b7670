/** The secrets of the signed-in account. */
export const secretNames = ['session-token', 'card-secret'] as const;
export type SecretName = (typeof secretNames)[number] | 'signed-out-tokens';

/** The keychain. `read` rejects while it is locked, which is not the same as an absent value. */
export interface SecureStore {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  erase(name: SecretName): Promise<void>;
}
