import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { DataSource } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../common/clock.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { ProblemException } from '../problems/problem.exception.js';
import { type RateLimitPolicy, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { CHALLENGE_LIFETIME_MS, PasskeyChallengesService } from './passkey-challenges.service.js';
import { Passkey } from './passkey.entity.js';
import type { PasskeyAssertion } from './passkeys.schemas.js';
import { getExpectedOrigins, getRelyingPartyId, requireVerification } from './verification.js';

/** High because a whole venue shares one IP address. */
const CHALLENGES_PER_IP: RateLimitPolicy = { name: 'passkey-challenges-per-ip', maxCount: 2000, windowSeconds: 3600 };

@Injectable()
export class PasskeySignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly challengesService: PasskeyChallengesService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly sessionsService: SessionsService,
    @Inject(CONFIGURATION) private readonly configuration: Configuration,
  ) {}

  /** The options list no credentials, so they reveal no account: the device offers its discoverable passkeys. */
  async createSignInOptions(ipAddress: string): Promise<PublicKeyCredentialRequestOptionsJSON> {
    await this.rateLimitsService.consumeQuota(CHALLENGES_PER_IP, ipAddress);
    const options = await generateAuthenticationOptions({
      rpID: getRelyingPartyId(this.configuration),
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    await this.challengesService.storeChallenge(options.challenge, null);
    return options;
  }

  /** Returns the bearer token of a new session for the passkey's owner. */
  async verifyAssertion(assertion: PasskeyAssertion): Promise<string> {
    const passkey = await this.dataSource.manager.findOneBy(Passkey, { credentialId: assertion.id });
    if (!passkey) throw new ProblemException('PASSKEY_UNKNOWN', 'id matches no registered passkey.');

    const { authenticationInfo } = await requireVerification(
      verifyAuthenticationResponse({
        response: { ...assertion, clientExtensionResults: {} },
        expectedChallenge: (challenge) => this.challengesService.consumeChallenge(challenge, null),
        expectedOrigin: getExpectedOrigins(this.configuration),
        expectedRPID: getRelyingPartyId(this.configuration),
        credential: {
          id: passkey.credentialId,
          publicKey: new Uint8Array(passkey.publicKey),
          counter: passkey.signatureCounter,
        },
      }),
    );
    await this.dataSource.manager.update(Passkey, passkey.id, {
      signatureCounter: authenticationInfo.newCounter,
      lastUsedAt: this.clock.now(),
    });
    return this.sessionsService.createSession(passkey.userId);
  }
}
