import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { UsersService } from '../users/users.service.js';
import { type ActiveSession, CurrentSession, Public } from './auth.decorators.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type Reauthentication,
  reauthenticationSchema,
  type SessionGrant,
  sessionGrantSchema,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInCodesService: SignInCodesService,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  @Post('code/request')
  @Public()
  @RespondsWithNoContent()
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest, @Ip() ipAddress: string): Promise<void> {
    return this.signInCodesService.sendCode(body.email, body.language, ipAddress);
  }

  @Post('code/verify')
  @Public()
  @RespondsWith(sessionGrantSchema)
  async verifyCode(@Body({ schema: codeVerificationSchema }) body: CodeVerification): Promise<SessionGrant> {
    await this.signInCodesService.consumeCode(body.email, body.code);
    const user = await this.usersService.findOrCreateUser(body.email, body.language);
    return { token: await this.sessionsService.createSession(user.id) };
  }

  /** Counts as a recent sign-in and keeps the token. The code comes from `requestCode`. */
  @Post('session/reauthentication')
  @RespondsWithNoContent()
  async reauthenticateSession(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: reauthenticationSchema }) body: Reauthentication,
  ): Promise<void> {
    const { email } = await this.usersService.getProfile(session.userId);
    await this.signInCodesService.consumeCode(email, body.code);
    await this.sessionsService.recordReauthentication(session.sessionId);
  }

  @Delete('other-sessions')
  @RespondsWithNoContent()
  revokeOtherSessions(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.sessionsService.revokeOtherSessions(session);
  }

  @Delete('session')
  @RespondsWithNoContent()
  revokeSession(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.sessionsService.revokeSession(session.sessionId);
  }
}
