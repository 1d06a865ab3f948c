import { Inject, Injectable } from '@nestjs/common';
import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { isConstraintViolation } from '../database/database-errors.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { User } from '../users/user.entity.js';
import { CHALLENGE_LIFETIME_MS, PasskeyChallengesService } from './passkey-challenges.service.js';
import { Passkey } from './passkey.entity.js';
import type { PasskeyRegistration } from './passkeys.schemas.js';
import { getExpectedOrigins, getRelyingPartyId, requireVerification } from './verification.js';

@Injectable()
export class PasskeysService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly challengesService: PasskeyChallengesService,
    private readonly noticesService: NoticesService,
    @Inject(CONFIGURATION) private readonly configuration: Configuration,
  ) {}

  listPasskeys(userId: string): Promise<Passkey[]> {
    return this.dataSource.manager.find(Passkey, { where: { userId }, order: { createdAt: 'ASC' } });
  }

  async createRegistrationOptions(userId: string): Promise<PublicKeyCredentialCreationOptionsJSON> {
    const user = await this.dataSource.manager.findOneByOrFail(User, { id: userId });
    const passkeys = await this.listPasskeys(userId);
    const options = await generateRegistrationOptions({
      rpName: 'Salto',
      rpID: getRelyingPartyId(this.configuration),
      userID: new TextEncoder().encode(user.authId),
      userName: user.email ?? '',
      userDisplayName: user.name ?? '',
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: passkeys.map((passkey) => ({ id: passkey.credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    await this.challengesService.storeChallenge(options.challenge, userId);
    return options;
  }

  async registerPasskey(userId: string, { name, credential }: PasskeyRegistration): Promise<void> {
    const { registrationInfo } = await requireVerification(
      verifyRegistrationResponse({
        response: { ...credential, clientExtensionResults: {} },
        expectedChallenge: (challenge) => this.challengesService.consumeChallenge(challenge, userId),
        expectedOrigin: getExpectedOrigins(this.configuration),
        expectedRPID: getRelyingPartyId(this.configuration),
      }),
    );
    const { id, publicKey, counter } = registrationInfo.credential;
    try {
      await this.dataSource.transaction(async (manager) => {
        await manager.insert(Passkey, {
          userId,
          name,
          credentialId: id,
          publicKey: Buffer.from(publicKey),
          signatureCounter: counter,
          createdAt: this.clock.now(),
        });
        await this.noticesService.sendNotices(manager, [{ userId, type: 'passkey_added', params: {} }]);
      });
    } catch (error) {
      if (!isConstraintViolation(error, 'passkeys_credential_id_key')) throw error;
      throw new ProblemException('PASSKEY_ALREADY_REGISTERED', 'credential.id is already registered.');
    }
  }

  async deletePasskey(userId: string, passkeyId: string): Promise<void> {
    const { affected } = await this.dataSource.manager.delete(Passkey, { id: passkeyId, userId });
    if (affected === 0) throw new ProblemException('NOT_FOUND', `The user has no passkey ${passkeyId}.`);
  }
}
