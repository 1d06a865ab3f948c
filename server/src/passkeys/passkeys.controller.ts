import { Body, Controller, Delete, Get, Ip, Post } from '@nestjs/common';
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { type ActiveSession, CurrentSession, CurrentUserId, Public } from '../auth/auth.decorators.js';
import { type SessionGrant, sessionGrantSchema } from '../auth/auth.schemas.js';
import { SessionsService } from '../auth/sessions.service.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { PasskeySignInService } from './passkey-sign-in.service.js';
import {
  type PasskeyAssertion,
  passkeyAssertionSchema,
  passkeyCreationOptionsSchema,
  type PasskeyList,
  passkeyListSchema,
  type PasskeyRegistration,
  passkeyRegistrationSchema,
  passkeyRequestOptionsSchema,
} from './passkeys.schemas.js';
import { PasskeysService } from './passkeys.service.js';

@Controller()
export class PasskeysController {
  constructor(
    private readonly passkeysService: PasskeysService,
    private readonly signInService: PasskeySignInService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('auth/passkey/options')
  @Public()
  @RespondsWith(passkeyRequestOptionsSchema)
  createPasskeySignInOptions(@Ip() ipAddress: string): Promise<PublicKeyCredentialRequestOptionsJSON> {
    return this.signInService.createSignInOptions(ipAddress);
  }

  @Post('auth/passkey/verify')
  @Public()
  @RespondsWith(sessionGrantSchema)
  async verifyPasskey(@Body({ schema: passkeyAssertionSchema }) assertion: PasskeyAssertion): Promise<SessionGrant> {
    return { token: await this.signInService.verifyAssertion(assertion) };
  }

  @Get('me/passkeys')
  @RespondsWith(passkeyListSchema)
  async listPasskeys(@CurrentUserId() userId: string): Promise<PasskeyList> {
    return { items: await this.passkeysService.listPasskeys(userId) };
  }

  @Post('me/passkeys/options')
  @RespondsWith(passkeyCreationOptionsSchema)
  createPasskeyRegistrationOptions(
    @CurrentSession() session: ActiveSession,
  ): Promise<PublicKeyCredentialCreationOptionsJSON> {
    this.sessionsService.assertRecentSignIn(session);
    return this.passkeysService.createRegistrationOptions(session.userId);
  }

  @Post('me/passkeys')
  @RespondsWithNoContent()
  registerPasskey(
    @CurrentUserId() userId: string,
    @Body({ schema: passkeyRegistrationSchema }) registration: PasskeyRegistration,
  ): Promise<void> {
    return this.passkeysService.registerPasskey(userId, registration);
  }

  @Delete('me/passkeys/:id')
  @RespondsWithNoContent()
  deletePasskey(@CurrentUserId() userId: string, @IdParam() passkeyId: string): Promise<void> {
    return this.passkeysService.deletePasskey(userId, passkeyId);
  }
}
