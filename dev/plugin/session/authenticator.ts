import { randomBytes, randomInt } from 'node:crypto';

import type { PluginMessage } from '@link/messages';
import { computeProof } from '@link/proof';
import type { Clock } from '@link/transport';

import type { PhoneMessageOfType } from './phoneMessages';

const MAX_CODE_ATTEMPTS = 5;
const FIXED_CODE_LOCKOUT_MS = 10_000;

export type MonotonicClock = Pick<Clock, 'getMonotonicMs'>;

export interface TokenStore {
  get(phoneId: string): string | undefined;
  set(phoneId: string, token: string): void;
  clear(): void;
}

export interface AuthenticatorOptions {
  code: string;
  isCodeFixed: boolean;
  tokenStore: TokenStore;
  clock: MonotonicClock;
}

export function generateCode(excludedCode?: string): string {
  const code = String(randomInt(10_000)).padStart(4, '0');
  return code === excludedCode ? generateCode(excludedCode) : code;
}

export class Authenticator {
  private code: string;
  private attemptsLeft = MAX_CODE_ATTEMPTS;
  private lastWrongCodeMs = 0;

  constructor(private readonly options: AuthenticatorOptions) {
    this.code = options.code;
  }

  getCode(): string {
    return this.code;
  }

  issueNewCode(): string {
    this.attemptsLeft = MAX_CODE_ATTEMPTS;
    if (!this.options.isCodeFixed) {
      this.code = generateCode(this.code);
    }
    return this.code;
  }

  answerPair({ code, phone }: PhoneMessageOfType<'pair'>): PluginMessage {
    this.expireFixedCodeLockout();
    if (this.attemptsLeft === 0) {
      return { t: 'denied', reason: 'code', left: 0 };
    }
    if (code !== this.code) {
      this.attemptsLeft -= 1;
      this.lastWrongCodeMs = this.options.clock.getMonotonicMs();
      return { t: 'denied', reason: 'code', left: this.attemptsLeft };
    }
    const token = randomBytes(32).toString('hex');
    this.options.tokenStore.set(phone, token);
    this.issueNewCode();
    return { t: 'paired', token };
  }

  answerAuth(
    { phone, nonce, proof }: PhoneMessageOfType<'auth'>,
    pluginNonce: string,
  ): PluginMessage {
    const token = this.options.tokenStore.get(phone);
    if (token === undefined || proof !== computeProof('phone', token, pluginNonce, nonce)) {
      return { t: 'denied', reason: 'token' };
    }
    return { t: 'welcome', proof: computeProof('host', token, pluginNonce, nonce) };
  }

  /** With a fixed code there is no panel in which to ask for a new one. */
  private expireFixedCodeLockout(): void {
    const { isCodeFixed, clock } = this.options;
    const elapsedMs = clock.getMonotonicMs() - this.lastWrongCodeMs;
    if (isCodeFixed && this.attemptsLeft === 0 && elapsedMs >= FIXED_CODE_LOCKOUT_MS) {
      this.issueNewCode();
    }
  }
}
