import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { RespondsWith } from '../common/route.decorators.js';
import { type Profile, type ProfileChanges, profileChangesSchema, profileSchema } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @RespondsWith(profileSchema)
  getProfile(@CurrentUserId() userId: string): Promise<Profile> {
    return this.usersService.getProfile(userId);
  }

  @Patch()
  @RespondsWith(profileSchema)
  updateProfile(
    @CurrentUserId() userId: string,
    @Body({ schema: profileChangesSchema }) changes: ProfileChanges,
  ): Promise<Profile> {
    return this.usersService.updateProfile(userId, changes);
  }
}
